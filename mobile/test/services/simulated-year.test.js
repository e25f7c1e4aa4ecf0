import { answerWord, loadRound } from '@/services/review';

import { becomePro, importWords, launch, madeUpWords, passDays, setClock, today } from '../support/learner';

test('a year at 20 words a day and 85% recall agrees with a simple model on every day', async () => {
  const DAYS = 365;
  const headwords = madeUpWords(20 * DAYS);
  await launch();
  await becomePro();
  for (let from = 0; from < headwords.length; from += 500) {
    await importWords(headwords.slice(from, from + 500));
  }
  let seed = 85;
  const recalls = () => (seed = (seed * 48271) % 2147483647) % 100 < 85;
  // The model: for a learner who never skips a day, a word is just the day of its latest fresh start.
  const startedOn = new Map();
  const aged = (day, test) => [...startedOn].filter(([, start]) => test(day - start)).map(([word]) => word);

  async function study(kind, day) {
    const asked = new Set();
    for (let round; (round = await loadRound({ kind })).length > 0;) {
      for (const word of round) {
        const correct = recalls();
        expect(await answerWord(word, correct)).not.toBeNull();
        asked.add(word.headword);
        if (!correct || kind === 'new') {
          startedOn.set(word.headword, day);
        }
      }
    }
    return [...asked].sort();
  }

  setClock('2025-01-01T12:00Z', 'Europe/Berlin');
  for (let day = 0; day < DAYS; day++) {
    const due = aged(day, (age) => [1, 2, 4, 7].includes(age));
    expect(await today()).toMatchObject({ due: due.length, newLeft: 20, streak: day });
    expect(await study('due', day)).toEqual(due.sort());
    expect(await study('new', day)).toEqual(headwords.slice(day * 20, day * 20 + 20).sort());
    await study('due', day);
    const mastered = aged(day, (age) => age >= 7).length;
    expect(await today()).toMatchObject({
      due: 0,
      newLeft: 0,
      mastered,
      learning: startedOn.size - mastered,
    });
    passDays(1);
  }
});
