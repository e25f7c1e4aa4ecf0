import { max, sql } from 'drizzle-orm';
import { integer, pgTable } from 'drizzle-orm/pg-core';

import { StartupError } from '../startup-error';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

const applied = pgTable('schema_migrations', { version: integer().primaryKey() });

/** Any number that no other lock in this database uses. */
const MIGRATION_LOCK = 4_600_001;

/** Brings the schema up to date in one transaction. Processes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS ${applied} (version integer PRIMARY KEY)`);
    const [latest] = await tx.select({ version: max(applied.version) }).from(applied);
    const current = latest?.version ?? 0;
    if (current > MIGRATIONS.length) {
      throw new StartupError(
        'The database was written by a newer version of this server. Upgrade the server.',
      );
    }
    for (const [index, statements] of MIGRATIONS.slice(current).entries()) {
      for (const statement of statements) {
        await tx.execute(sql.raw(statement));
      }
      await tx.insert(applied).values({ version: current + index + 1 });
    }
  });
}
