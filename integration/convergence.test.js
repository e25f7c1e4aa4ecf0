import { EMPTY_CARD } from '@vocab/core/card';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { onEachDatabase } from '../server/test/support/backend';
import { newEmail } from '../server/test/support/client';
import { newDevice, sync } from './device';

const HOUR_MS = 3_600_000;
const pick = (items, number) => items[number % items.length];
const letters = (number) => String(number).replace(/\d/g, (digit) => 'abcdefghij'[digit]);

/** What a learner does. `history` notes what must survive, and what must not. */
const ACTIONS = {
  async import(device, { number }, history) {
    (await device.importWords(letters(number), `${letters(number)}s`)).forEach(({ id }) =>
      history.made.add(id),
    );
  },
  add: (device, { word, number }) => device.addWord(word.listId, `more ${letters(number)}`),
  edit: (device, { word, number }) => device.editWord(word.id, { note: `Note ${number}` }),
  rename: (device, { word, number }) => device.renameList(word.listId, `List ${number}`),
  goal: (device, { number }) => device.saveSettings({ dailyGoal: 20 + (number % 80) }),
  enrich(device, { word: { id }, number }) {
    const card = { ...EMPTY_CARD, mnemonic: `Hook ${number}` };
    const result = { id, card, source: 'model', enrichStatus: 'done', failure: null };
    return device.write(({ db }) => device.storeEnriched(db, [result]));
  },
  async answer(device, { word, number }, history) {
    const given = await device.answer(word, number % 3 > 0);
    if (given) {
      history.made.add(given.reviewId);
      history.lastAnswer.set(device, given);
    }
  },
  async undo(device, _, history) {
    const given = history.lastAnswer.get(device);
    if (history.lastAnswer.delete(device)) {
      await device.undoAnswer(given);
      history.deleted.add(given.reviewId);
    }
  },
  async deleteWord(device, { word }, history) {
    await device.deleteWord(word.id);
    history.deleted.add(word.id);
  },
  async deleteList(device, { word }, history) {
    await device.deleteList(word.listId);
    history.deleted.add(word.listId);
  },
};

const WEIGHTED = [...Object.keys(ACTIONS), 'import', 'edit', 'answer', 'answer', 'answer'];
const step = fc.record({
  who: fc.nat(2),
  action: fc.constantFrom(...WEIGHTED),
  number: fc.nat(9999),
  link: fc.constantFrom('offline', 'offline', 'sync', 'sync', 'push lost', 'pull lost', 'in push', 'in pull'),
});

async function play(device, { action, number, link }, history) {
  // Refusals that a learner would be shown are part of the game. Any other failure is a fault.
  const tolerate = (error) => (error instanceof device.LearnerError && !error.cause) || Promise.reject(error);
  let acted = false;
  async function act() {
    acted = true;
    const word = pick((await device.records()).words, number);
    await ACTIONS[word ? action : 'import'](device, { word, number }, history).catch(tolerate);
    (await device.records()).words.forEach(({ id, listId }) => history.listOf.set(id, listId));
  }

  device.offline = link === 'offline';
  const path = link.includes('push') ? '/sync/push' : '/sync/pull';
  if (link.startsWith('in ')) {
    device.during(path, act);
  } else {
    device.during(path, () => (link.endsWith('lost') ? 'lost' : undefined));
    await act();
  }
  await device.exchange().catch(tolerate);
  Object.assign(device, { offline: false, beforeReply: async () => undefined });
  if (!acted) {
    await act();
  }
}

onEachDatabase((backend) => {
  test('three devices converge, with no review lost and nothing deleted brought back', async () => {
    const devices = [await newDevice(backend), await newDevice(backend), await newDevice(backend)];
    const skews = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 3, maxLength: 3 });
    const steps = fc.array(step, { minLength: 30, maxLength: 60 });

    await fc.assert(
      fc.asyncProperty(skews, steps, async (hours, script) => {
        backend.restart();
        const email = newEmail();
        for (const [index, device] of devices.entries()) {
          await device.reset();
          device.handset.clockOffset = hours[index] * HOUR_MS;
          await device.signInAs(email);
        }
        const history = { made: new Set(), deleted: new Set(), listOf: new Map(), lastAnswer: new Map() };
        for (const move of script) {
          await play(devices[move.who], move, history);
        }
        await sync(...devices, ...devices);

        const [first, ...others] = await Promise.all(
          devices.map(async (device) => ({
            ...(await device.records()),
            goal: device.settings().dailyGoal,
            totals: await device.loadLists(),
            unsent: await device.read(device.hasUnsent),
          })),
        );
        expect(others).toEqual([first, first]);
        expect(first.unsent).toBe(false);

        const { made, deleted, listOf } = history;
        const expected = [...new Set([...made, ...listOf.keys()])].filter(
          (id) => !deleted.has(id) && !deleted.has(listOf.get(id)),
        );
        expect([...first.words, ...first.reviews].map(({ id }) => id).sort()).toEqual(expected.sort());
        expect(first.lists.filter(({ id }) => deleted.has(id))).toEqual([]);
      }),
      { seed: 7, numRuns: 15, endOnFailure: true },
    );
  });
});
