import type { Connection } from './connection';

export async function inTransaction<Result>(
  connection: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.query('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some failures, a full disk among them.
    if (await connection.handle.isInTransactionAsync()) {
      await connection.query('ROLLBACK');
    }
    throw error;
  }
}
