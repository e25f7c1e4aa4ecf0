import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';

export const DATABASE_FILE = 'vocabulary.db';
export const PRE_MIGRATION_FILE = 'vocabulary-before-upgrade.db';

export async function deleteFile(fileName: string): Promise<void> {
  // Phones throw on a missing file. Opening creates it, and closing folds away any write-ahead log.
  await (await openDatabaseAsync(fileName)).closeAsync();
  await deleteDatabaseAsync(fileName);
}

export async function copyToFile(connection: Connection, fileName: string): Promise<void> {
  const copy = await openDatabaseAsync(fileName);
  try {
    await backupDatabaseAsync({ sourceDatabase: connection.handle, destDatabase: copy });
  } finally {
    await copy.closeAsync();
  }
}
