// A device is its own copy of the app's services, with its own database, keychain, clock and connection.
import axios, { AxiosError } from 'axios';
import { onTestFinished, vi } from 'vitest';

import { FAR_FUTURE, newEmail } from '../server/test/support/client';

const SERVICES = [
  'account',
  'backup',
  'delete-all',
  'import',
  'lists',
  'review',
  'settings',
  'startup',
  'today',
  'words',
];
const MODULES = [
  ...[...SERVICES, 'sync/exchange', 'sync/link'].map((name) => `src/services/${name}`),
  ...['database', 'all-records', 'enrichment-queue', 'outbox'].map((name) => `src/storage/${name}`),
  'src/state/settings',
  'test/fakes/phone',
  '../core/src/learner-error',
  '../integration/handset',
];

const devicesByAddress = new Map();

axios.defaults.adapter = async (config) => {
  const device = devicesByAddress.get(config.baseURL);
  const unreachable = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (device.offline) {
    throw unreachable;
  }
  device.requests.push(config.url);
  const reply = await device.backend.fetch(axios.getUri({ ...config, baseURL: '' }), {
    method: config.method.toUpperCase(),
    headers: { Authorization: config.headers.get('Authorization') ?? '' },
    body: config.data,
  });
  const response = { status: reply.status, headers: {}, config, data: await reply.text() };
  if ((await device.beforeReply(config.url)) === 'lost') {
    throw unreachable;
  }
  if (!reply.ok) {
    throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
};

export async function newDevice(backend, { pro = true } = {}) {
  vi.resetModules();
  const app = {};
  for (const name of MODULES) {
    Object.assign(
      app,
      await import(/* @vite-ignore */ new URL(`../mobile/${name}`, import.meta.url).pathname),
    );
  }
  const device = {
    ...app,
    backend,
    offline: false,
    requests: [],
    /** Runs after the server has acted and before the app hears of it. It may return 'lost'. */
    beforeReply: async () => undefined,
    settings: () => app.useSettings.getState(),
    async records() {
      const records = { lists: [], words: [], reviews: [], attempts: [] };
      for (const [kind, rows] of Object.entries(records)) {
        await app.read((db) => app.readPages(db, kind, (page) => rows.push(...page)));
      }
      return records;
    },
    headwords: async () => (await device.records()).words.map((word) => word.headword).sort(),

    /** A new phone out of the box. */
    async reset() {
      await app.closeDatabase();
      app.discardPhone();
      await start();
    },
    async signInAs(email) {
      await app.signIn(await app.requestCode(email), backend.codeFor(email));
    },
    async importWords(...headwords) {
      const listId = crypto.randomUUID();
      const entries = headwords.map((text) => ({ text, note: null }));
      await app.confirmImport({ listId, name: 'Unit one', source: 'text', entries });
      return app.loadListWords(listId, 'all', '', headwords.length);
    },
    answer: async ({ id }, correct) => app.answerWord(await app.loadWord(id), correct),
    restore: async (mode) => app.restoreBackup(await app.chooseBackup(), mode),
    /** Does this once, while the reply to the next such request is on its way. */
    during(path, action) {
      device.beforeReply = async (url) => {
        if (url === path) {
          device.beforeReply = async () => undefined;
          return action();
        }
      };
    },
  };

  async function start() {
    app.newPhone();
    await app.openLearnerData();
    await app.saveSettings({ proExpiresAt: pro ? FAR_FUTURE : null });
  }

  devicesByAddress.set(app.default.expoConfig.extra.apiBaseUrl, device);
  await start();
  onTestFinished(async () => {
    await app.closeDatabase();
    app.discardPhone();
  });
  return device;
}

export async function signedInDevices(backend, count) {
  const email = newEmail();
  const devices = [];
  while (devices.length < count) {
    const device = await newDevice(backend);
    await device.signInAs(email);
    devices.push(device);
  }
  return devices;
}

export async function sync(...devices) {
  for (const device of devices) {
    await device.exchange();
  }
}
