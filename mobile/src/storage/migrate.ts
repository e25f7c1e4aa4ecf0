import type { Connection } from './connection';
import { copyToFile, PRE_MIGRATION_FILE } from './files';
import { inTransaction } from './transaction';

export class NewerDatabaseError extends Error {}

/** Brings the database up to date in one transaction, after copying it. */
export async function migrate(connection: Connection, migrations: string[]): Promise<void> {
  const version = Number((await connection.query('PRAGMA user_version'))[0]?.[0]);
  if (version > migrations.length) {
    throw new NewerDatabaseError();
  }
  if (version === migrations.length) {
    return;
  }
  if (version > 0) {
    await copyToFile(connection, PRE_MIGRATION_FILE);
  }
  await inTransaction(connection, () =>
    connection.handle.execAsync(
      `${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length};`,
    ),
  );
}
