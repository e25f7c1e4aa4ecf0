// The part of expo-sqlite that the app calls, over a real SQLite and real files.
import fs from 'node:fs';
import path from 'node:path';

import { DatabaseSync } from '@photostructure/sqlite';

import { phone } from './phone';

const open = new Set();

/** No test cuts the power, and waiting for the disk would take most of the run. A phone's setting is FULL. */
export const disk = { synchronous: 'OFF' };

export const databasePath = (name) => path.join(phone.folder, 'databases', name);

const isOpen = (name) => [...open].some((database) => database.name === name);

function tryPragma(native, pragma) {
  try {
    native.exec(`PRAGMA ${pragma}`);
  } catch {
    // A phone reports a damaged file at the app's own statements, not on opening or closing.
  }
}

export async function openDatabaseAsync(name) {
  // As on a phone, foreign keys are off until the app turns them on.
  const native = new DatabaseSync(databasePath(name), { enableForeignKeyConstraints: false });
  tryPragma(native, `synchronous = ${disk.synchronous}`);
  const database = {
    name,
    native,
    async execAsync(sql) {
      phone.beforeStep(sql);
      native.exec(sql);
    },
    async prepareAsync(sql) {
      const statement = native.prepare(sql);
      statement.setReturnArrays(true);
      return {
        async executeForRawResultAsync(params) {
          phone.beforeStep(sql);
          const rows = statement.all(...params);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => undefined,
      };
    },
    isInTransactionAsync: async () => native.isTransaction,
    async closeAsync() {
      open.delete(database);
      // This driver can't finalise a statement, so closing would not fold the log into the file until a collection.
      if (!isOpen(name)) {
        tryPragma(native, 'wal_checkpoint(TRUNCATE)');
      }
      native.close();
    },
  };
  open.add(database);
  return database;
}

export async function deleteDatabaseAsync(name) {
  if (isOpen(name)) {
    throw new Error(`Unable to delete ${name}, which is open`);
  }
  fs.rmSync(databasePath(name));
}

export async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  phone.beforeStep('backup');
  await sourceDatabase.native.backup(databasePath(destDatabase.name));
}
