import fc from 'fast-check';

import { answerWord, undoAnswer } from '@/services/review';
import { saveSettings } from '@/services/settings';
import { loadWord } from '@/services/words';

import {
  answer,
  DAY_MS,
  importWords,
  madeUpWords,
  setClock,
  switchToNewPhone,
  tablesOnDisk,
  today,
} from '../support/learner';

const WORDS = 20;
const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const SPREAD_OUT = {
  hours: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1, 11, 24, 25, 70, -30),
  zone: fc.option(fc.constantFrom(...ZONES), { freq: 2 }),
  goal: fc.constantFrom(5, 5, 5, 10),
  // A few words get most of the answers, so that they reach the top of the ladder.
  index: fc.oneof(fc.nat(1), fc.nat(WORDS - 1)),
  correct: fc.nat(7).map((roll) => roll > 0),
};

// Many words in a few days, so that the goal is met.
const CRAMMED = { ...SPREAD_OUT, hours: fc.constantFrom(0, 0, 0, 1, 5, -2), index: fc.nat(WORDS - 1) };

/** Plays random histories, and hands `check` each answer before it is given. */
function forRandomAnswers(pace, numRuns, makeCheck) {
  const actions = fc.array(fc.record(pace), { minLength: 40, maxLength: 80 });
  const property = fc.asyncProperty(actions, async (history) => {
    await switchToNewPhone();
    setClock('2025-03-25T09:00Z');
    const words = await importWords(madeUpWords(WORDS));
    const check = makeCheck();
    for (const { hours, zone, goal, index, correct } of history) {
      setClock(Date.now() + hours * 3_600_000, zone ?? undefined);
      await saveSettings({ dailyGoal: goal });
      await check({ word: await loadWord(words[index].id), correct, goal, day: (await today()).day });
    }
  });
  return fc.assert(property, { seed: 1247, numRuns });
}

test('a word climbs once a day, is always due some day, and is not mastered before its seventh', async () => {
  let mastered = 0;
  await forRandomAnswers(SPREAD_OUT, 25, () => {
    const climbs = new Map();
    return async ({ word, correct, day }) => {
      const after = await answer(word, correct);
      const days = correct ? (climbs.get(word.id) ?? []) : [];
      const masters = after.stage === 'mastered' && word.stage !== 'mastered';
      if (after.step > word.step || masters) {
        expect(days).not.toContain(day);
        days.push(day);
      }
      climbs.set(word.id, days);
      if (masters) {
        mastered++;
        expect(days).toHaveLength(5);
        expect(Date.parse(day) - Date.parse(days[0])).toBeGreaterThanOrEqual(7 * DAY_MS);
      }
      expect(after.dueDay !== null).toBe(after.stage === 'learning');
    };
  });
  expect(mastered).toBeGreaterThan(10);
});

test('no word is introduced past the goal in force at that answer', async () => {
  let refused = 0;
  await forRandomAnswers(CRAMMED, 15, () => {
    const introduced = new Map();
    return async ({ word, correct, goal, day }) => {
      const soFar = introduced.get(day) ?? 0;
      const after = await answer(word, correct);
      if (word.stage === 'new') {
        expect(after.stage).toBe(soFar < goal ? 'learning' : 'new');
        introduced.set(day, soFar + Number(soFar < goal));
        refused += Number(soFar >= goal);
      }
    };
  });
  expect(refused).toBeGreaterThan(0);
});

test('undo restores the state before the answer, stamps aside', async () => {
  async function state() {
    const { words, reviews } = await tablesOnDisk();
    return { words: words.map((word) => ({ ...word, progress_at: 0 })), reviews, today: await today() };
  }
  await forRandomAnswers(SPREAD_OUT, 8, () => async ({ word, correct }) => {
    const before = await state();
    const stored = await answerWord(word, correct);
    if (stored) {
      await undoAnswer(stored);
    }
    expect(await state()).toEqual(before);
    await answer(word, correct);
  });
});
