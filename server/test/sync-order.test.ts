import { expect, onTestFinished, test } from 'vitest';

import { launchServer } from '../../scripts/launch-server';
import { onEachDatabase } from './support/backend';
import { newEmail, newList, signIn } from './support/client';
import { newPostgres, TEST_DATABASE_URL } from './support/databases';

/** Four devices push through the servers at once, while a fifth pulls from each in turn. */
async function expectNothingSkipped(servers) {
  const email = newEmail();
  const reader = await signIn(servers[0], email);
  const writers = [];
  while (writers.length < 4) {
    writers.push(await signIn(servers[writers.length % servers.length], email));
  }

  const sent = [];
  let writing = true;
  const pushes = Promise.all(
    writers.map(async (writer, index) => {
      for (let round = 0; round < 25; round++) {
        // Large pushes take longer, so small ones that start later would overtake them.
        const lists = Array.from({ length: index % 2 ? 1 : 100 }, () => newList());
        expect((await writer.push({ lists })).status).toBe(204);
        sent.push(...lists.map((list) => list.id));
      }
    }),
  ).finally(() => (writing = false));

  const received = [];
  for (let turn = 0, again = true; again; turn++) {
    reader.backend = servers[turn % servers.length];
    const wasWriting = writing;
    const { lists, more } = await reader.pull();
    received.push(...lists.map((list) => list.id));
    again = wasWriting || more;
  }
  await pushes;
  expect(received.sort()).toEqual(sent.sort());
}

onEachDatabase((backend) => {
  test('a change pushed while another device pulls is never skipped', () => expectNothingSkipped([backend]));
});

test.skipIf(!TEST_DATABASE_URL)('nor is it across two processes that share a PostgreSQL', async () => {
  const { settings, drop } = await newPostgres();
  const launch = () =>
    launchServer({ ...settings, AI_STAND_IN: 'ok' }, ['--import=tsx', 'server/src/main.ts']);
  const servers = await Promise.all([launch(), launch()]);
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await drop();
  });
  await expectNothingSkipped(servers);
});
