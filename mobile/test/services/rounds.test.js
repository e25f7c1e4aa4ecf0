import { answerWord, undoAnswer } from '@/services/review';
import { createRound } from '@/services/review-round';
import { saveSettings } from '@/services/settings';
import { deleteWord, editWord, loadWord } from '@/services/words';

import {
  answerAll,
  importWords,
  launch,
  madeUpWords,
  passDays,
  tablesOnDisk,
  today,
} from '../support/learner';

beforeEach(launch);

async function startRound(kind) {
  const round = createRound({ kind });
  await round.start();
  return round;
}

const queueOf = (round) => round.store.getState().queue.map((word) => word.headword);

async function play(round, cards, correct = true) {
  for (let card = 0; card < cards; card++) {
    round.reveal();
    await round.answer(correct);
  }
}

test('600 words due after 30 days away come oldest first, can be left and resumed, and climb one step', async () => {
  await saveSettings({ dailyGoal: 100 });
  const lists = [await importWords(madeUpWords(300)), await importWords(madeUpWords(300, 300))];
  // The later list is learnt first, so that oldest first is not import order.
  const learnt = lists.reverse().flat();
  for (let from = 0; from < 600; from += 100) {
    await answerAll(learnt.slice(from, from + 100), true);
    passDays(1);
  }
  passDays(30);

  const seen = [];
  while (seen.length < 600) {
    await launch();
    expect((await today()).due).toBe(600 - seen.length);
    const round = await startRound('due');
    seen.push(...queueOf(round).slice(0, 25));
    await play(round, 25);
  }
  expect(seen).toEqual(learnt.map((word) => word.headword));
  expect((await tablesOnDisk()).words.map((word) => word.step)).toEqual(Array(600).fill(2));
});

test('leaving after card 7 of 20 keeps 7 answers and leaves 13 due', async () => {
  await answerAll(await importWords(madeUpWords(20)), true);
  passDays(1);
  await play(await startRound('due'), 7);
  expect((await tablesOnDisk()).reviews).toHaveLength(20 + 7);

  await launch();
  expect(queueOf(await startRound('due'))).toEqual(madeUpWords(13, 7));
});

test('a missed word returns a few cards later', async () => {
  await importWords(madeUpWords(6));
  const round = await startRound('new');
  await play(round, 1, false);

  expect(queueOf(round)).toEqual(['wordb', 'wordc', 'wordd', 'worda', 'worde', 'wordf']);
});

test('a second tap, during the save or just after it, gives one answer that can be undone', async () => {
  await importWords(madeUpWords(2));
  const round = await startRound('new');
  round.reveal();
  await Promise.all([round.answer(true), round.answer(true)]);
  await round.answer(true);
  expect(await tablesOnDisk()).toMatchObject({
    reviews: [{ correct: 1 }],
    words: [{ step: 1 }, { step: 0 }],
  });

  await round.undo();
  expect(queueOf(round)).toEqual(madeUpWords(2));
});

test('two answers to the same showing of a card store one', async () => {
  const [word] = await importWords(['thrive']);
  await Promise.all([answerWord(word, false), answerWord(word, false)]);

  expect(await tablesOnDisk()).toMatchObject({ reviews: [{ correct: 0 }], words: [{ lapses: 1 }] });
});

test('undo on the last card restores the word, the log, the goal and the streak', async () => {
  await importWords(['thrive']);
  const before = await today();
  const round = await startRound('new');
  await play(round, 1);
  expect(await today()).toMatchObject({ introduced: 1, streak: 1 });

  await round.undo();
  await round.undo();
  expect(queueOf(round)).toEqual(['thrive']);
  expect(await today()).toEqual(before);
  expect(await tablesOnDisk()).toMatchObject({ reviews: [], words: [{ stage: 'new' }] });
});

test('undo keeps an edit made since the answer', async () => {
  const [word] = await importWords(['thrive']);
  const stored = await answerWord(word, true);
  await editWord(word.id, { card: { mnemonic: 'A hive thrives.' } });
  await undoAnswer(stored);

  expect(await loadWord(word.id)).toMatchObject({ stage: 'new', card: { mnemonic: 'A hive thrives.' } });
});

test('a word deleted in mid-round is passed over', async () => {
  const [word] = await importWords(madeUpWords(2));
  const round = await startRound('new');
  await deleteWord(word.id);
  await play(round, 1);

  expect(queueOf(round)).toEqual(['wordb']);
  expect((await tablesOnDisk()).reviews).toEqual([]);
});
