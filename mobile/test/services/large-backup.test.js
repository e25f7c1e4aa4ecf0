import { addDays } from '@vocab/core/study-day';

import {
  answer,
  backUp,
  importWords,
  launch,
  madeUpWords,
  restore,
  switchToNewPhone,
  today,
} from '../support/learner';

const idOf = (number) => `00000000-0000-7000-8000-${String(number).padStart(12, '0')}`;

test('a backup of 50,000 words and 500,000 answers restores to equal data', async () => {
  await launch();
  await answer((await importWords(['thrive']))[0], true);
  const small = JSON.parse((await backUp()).text);
  const days = Array.from({ length: 1000 }, (_, back) => addDays('2025-06-02', -back));
  const words = madeUpWords(50_000).map((headword, index) => ({
    ...small.words[0],
    id: idOf(index),
    headword,
    position: index,
    lapses: index % 7,
  }));
  const reviews = Array.from({ length: 500_000 }, (_, index) => ({
    ...small.reviews[0],
    id: idOf(index),
    wordId: words[index % words.length].id,
    day: days[index % days.length],
    correct: index % 7 > 0,
    introduced: index < words.length,
  }));
  const text = JSON.stringify({ ...small, words, reviews });

  await switchToNewPhone();
  await restore({ name: 'large.json', text }, 'replace');
  expect(await today()).toMatchObject({ words: 50_000, dueTomorrow: 50_000, streak: 1000 });
  // Compared here, since a failing matcher would try to print the difference between two huge texts.
  expect((await backUp()).text === text).toBe(true);
});
