// The real routes on a real database, called without a socket.
import { afterAll, beforeAll, describe, vi } from 'vitest';

import { createApp } from '../../src/app';
import { openDatabase } from '../../src/db/database';
import { readSettings } from '../../src/settings';
import { DATABASES } from './databases';

/** Runs a suite once on each kind of database. The backend that it is given is ready inside tests. */
export function onEachDatabase(suite) {
  for (const { name, create, missing } of DATABASES) {
    describe.skipIf(missing)(`on ${name}`, () => {
      const backend = { printed: [] };
      let close;
      beforeAll(async () => {
        const storage = await create();
        const settings = readSettings({ ...storage.settings, AI_STAND_IN: 'ok' });
        const database = await openDatabase(settings);
        const log = vi.spyOn(console, 'log').mockImplementation((line) => backend.printed.push(line));
        backend.db = database.db;
        /** Forgets the counts that are kept for each client address. */
        backend.restart = (more) => {
          backend.fetch = createApp({ ...settings, ...more }, database.db).routes.request;
        };
        backend.restart();
        backend.codeFor = (email) =>
          backend.printed.findLast((line) => line.includes(` ${email}:`)).slice(-6);
        close = async () => {
          log.mockRestore();
          await database.close();
          await storage.drop();
        };
      });
      afterAll(() => close());
      suite(backend);
    });
  }
}
