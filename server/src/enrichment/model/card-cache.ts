import { inArray } from 'drizzle-orm';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/database';
import type { CardText } from '../card-checks';

// No time and no asker: a row says only that the word was once wanted.
const modelCards = pgTable('model_cards', {
  headword: text().primaryKey(),
  card: jsonb().$type<CardText>().notNull(),
});

export async function readCachedCards(db: Database, headwords: string[]): Promise<Map<string, CardText>> {
  const rows = await db.select().from(modelCards).where(inArray(modelCards.headword, headwords));
  return new Map(rows.map(({ headword, card }) => [headword, card]));
}

export async function cacheCard(db: Database, headword: string, card: CardText): Promise<void> {
  await db.insert(modelCards).values({ headword, card }).onConflictDoNothing();
}
