import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import { LOCKING_PRAGMAS } from './locking';

export interface Connection {
  handle: SQLiteDatabase;
  /** Runs one statement and returns its rows as arrays. */
  query(sql: string, params?: SQLiteBindValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

// A browser has no WAL and ignores that line.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  ${LOCKING_PRAGMAS}`;

export async function connect(fileName: string): Promise<Connection> {
  const handle = await openDatabaseAsync(fileName);
  try {
    await handle.execAsync(PRAGMAS);
  } catch (error) {
    await handle.closeAsync();
    throw error;
  }
  // Values are always bound and lists go in as one JSON value, so the set of SQL texts stays small.
  const statements = new Map<string, SQLiteStatement>();

  async function discard(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalising a statement that failed reports the same failure again.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  return {
    handle,
    async query(sql, params = []) {
      const statement = statements.get(sql) ?? (await handle.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await discard(sql);
        throw error;
      }
    },
    async close() {
      await Promise.all([...statements.keys()].map(discard));
      await handle.closeAsync();
    },
  };
}
