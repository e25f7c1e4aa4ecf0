// The one connection, and the one queue through which every read and write reaches it.
import { LearnerError } from '@vocab/core/learner-error';
import { oneAtATime } from '@vocab/core/one-at-a-time';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { connect, type Connection } from './connection';
import { DATABASE_FILE } from './files';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { inTransaction } from './transaction';

export type Db = SqliteRemoteDatabase;

export interface Tx {
  db: Db;
  /** The `updatedAt` for what this transaction writes: the time, unless that would run backward. */
  stamp(at: number): number;
  /** Keeps later stamps above one that another device made. */
  observeStamp(stamp: number): void;
  afterCommit(effect: () => void): void;
}

// Enrichment adds 1 to a word's stamp. The gap keeps it below the learner's next edit, on any device.
const STAMP_GAP = 100;

const enqueue = oneAtATime();
const commitListeners = new Set<() => void>();
let opened: Connection | null = null;
let lastStamp = 0;

function connection(): Connection {
  if (!opened) {
    throw new Error('The database is not open.');
  }
  return opened;
}

const db: Db = drizzle(async (sql, params, method) => {
  const rows = await connection().query(sql, params);
  // For `get`, drizzle expects the row itself, or undefined, which its types leave out.
  return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
});

export function openDatabase(): Promise<void> {
  return enqueue(async () => {
    await opened?.close();
    opened = null;
    const candidate = await connect(DATABASE_FILE);
    try {
      await migrate(candidate, MIGRATIONS);
      lastStamp = Number((await candidate.query('SELECT value FROM last_stamp'))[0]?.[0]);
    } catch (error) {
      await candidate.close();
      throw error;
    }
    opened = candidate;
  });
}

export function closeDatabase(): Promise<void> {
  return enqueue(async () => {
    await opened?.close();
    opened = null;
  });
}

export function read<Result>(query: (db: Db) => Promise<Result>): Promise<Result> {
  return enqueue(() => query(db));
}

/** Runs one learner action as one transaction. */
export function write<Result>(action: (tx: Tx) => Promise<Result>): Promise<Result> {
  return enqueue(async () => {
    const effects: (() => void)[] = [];
    let highest = lastStamp;
    const tx: Tx = {
      db,
      stamp: (at) => (highest = Math.max(at, highest + STAMP_GAP)),
      observeStamp: (stamp) => void (highest = Math.max(highest, stamp)),
      afterCommit: (effect) => void effects.push(effect),
    };
    const result = await inTransaction(connection(), async () => {
      const outcome = await action(tx);
      if (highest !== lastStamp) {
        await connection().query('UPDATE last_stamp SET value = ?', [highest]);
      }
      return outcome;
    }).catch(explainFailedWrite);
    lastStamp = highest;
    [...effects, ...commitListeners].forEach((effect) => effect());
    return result;
  });
}

function explainFailedWrite(cause: unknown): never {
  if (cause instanceof LearnerError) {
    throw cause;
  }
  throw new LearnerError(
    'That could not be saved, so nothing was changed. Check that your device has free space.',
    {
      cause,
    },
  );
}

export function onCommit(listener: () => void): () => void {
  commitListeners.add(listener);
  return () => commitListeners.delete(listener);
}

/** Gives freed pages back, and empties the write-ahead log, in which deleted text would stay readable. */
export function scrubDatabase(): Promise<void> {
  return enqueue(() => connection().handle.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'));
}
