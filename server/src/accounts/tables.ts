import { bigint, boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

const whole = (name: string) => bigint(name, { mode: 'number' });

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  /** Null once the code has been used. */
  codeHash: text('code_hash'),
  expiresAt: whole('expires_at').notNull(),
  guesses: integer('guesses').notNull(),
  countedFrom: whole('counted_from').notNull(),
  requests: integer('requests').notNull(),
});

export const accounts = pgTable('accounts', {
  id: integer('id').generatedAlwaysAsIdentity().primaryKey(),
  // The address is needed only to send a code, and the learner types it then.
  emailHash: text('email_hash').notNull(),
  proExpiresAt: whole('pro_expires_at'),
  generation: whole('generation').notNull(),
  lastWipe: uuid('last_wipe'),
  followWipe: boolean('follow_wipe').notNull().default(false),
  lastPushAt: whole('last_push_at').notNull().default(0),
  /** The `receivedAt` of the account's newest record. */
  clock: whole('clock').notNull().default(0),
  storedSize: whole('stored_size').notNull().default(0),
});
export type Account = typeof accounts.$inferSelect;

export const sessions = pgTable('sessions', {
  id: integer('id').generatedAlwaysAsIdentity().primaryKey(),
  tokenHash: text('token_hash').notNull(),
  accountId: integer('account_id').notNull(),
});
