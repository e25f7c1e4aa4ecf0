import { loadTrend } from '@/services/stats';
import { saveSettings } from '@/services/settings';
import { loadRound } from '@/services/review';

import {
  answer,
  answerAll,
  DAY_MS,
  importWords,
  launch,
  madeUpWords,
  passDays,
  setClock,
  tablesOnDisk,
  today,
} from '../support/learner';

beforeEach(launch);

test.each([
  [[0, 1, 2, 4, 7], '2025-06-08'],
  [[0, 1, 3, 7, 14], '2025-06-15'],
  [[0, 3, 4, 5, 7], '2025-06-08'],
  [[0, 10, 11, 12, 13], '2025-06-14'],
])('correct on days %j masters the word on %s', async (days, masteredDay) => {
  let [word] = await importWords(['thrive']);
  for (const day of days) {
    expect(word.stage).not.toBe('mastered');
    setClock(Date.parse('2025-06-01T12:00Z') + day * DAY_MS);
    word = await answer(word, true);
  }
  expect(word).toMatchObject({ stage: 'mastered', masteredDay, dueDay: null });
});

test.each([0, 3, 5])('a miss after %i correct answers starts the word again today', async (correct) => {
  const [word] = await importWords(['thrive']);
  for (let count = 0; count < correct; count++) {
    await answer(word, true);
    passDays(4);
  }
  const { day } = await today();
  expect(await answer(word, false)).toMatchObject({
    stage: 'learning',
    step: 0,
    lapses: 1,
    dueDay: day,
    masteredDay: null,
  });
  expect(await answer(word, true)).toMatchObject({ step: 1, firstCorrectDay: day });
});

test('extra practice is logged and moves nothing', async () => {
  const [word] = await importWords(['thrive']);
  const learnt = await answer(word, true);

  expect(await answer(word, true)).toEqual(learnt);
  expect((await tablesOnDisk()).reviews).toHaveLength(2);
});

describe.each([
  ['Europe/Berlin', '2025-03-30', '2025-03-29T23:00Z', 23, '2025-03-31'],
  ['Europe/Berlin', '2025-10-26', '2025-10-25T22:00Z', 25, '2025-10-27'],
  ['America/New_York', '2025-03-09', '2025-03-09T05:00Z', 23, '2025-03-10'],
  ['America/New_York', '2025-11-02', '2025-11-02T04:00Z', 25, '2025-11-03'],
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00Z', 23, '2024-09-09'],
  ['America/Santiago', '2024-04-06', '2024-04-06T03:00Z', 25, '2024-04-07'],
  ['Australia/Lord_Howe', '2025-10-05', '2025-10-04T13:30Z', 23.5, '2025-10-06'],
  ['Australia/Lord_Howe', '2025-04-06', '2025-04-05T13:00Z', 24.5, '2025-04-07'],
])('%s on %s', (zone, day, startsAt, hours, nextDay) => {
  const start = Date.parse(startsAt);
  const end = start + hours * 3_600_000;

  test(`the day lasts ${hours} hours and the goal resets once`, async () => {
    await saveSettings({ dailyGoal: 5 });
    const words = await importWords(madeUpWords(15));
    setClock(start - 1, zone);
    await answerAll(words.slice(0, 5), true);
    expect(await today()).toMatchObject({ due: 0, newLeft: 0 });

    setClock(start);
    expect(await today()).toMatchObject({ day, due: 5, newLeft: 5 });
    await answerAll(words.slice(0, 10), true);
    setClock(end - 1);
    expect(await today()).toMatchObject({ day, due: 0, newLeft: 0, streak: 2 });
    setClock(end);
    expect(await today()).toMatchObject({ day: nextDay, due: 10, newLeft: 5, streak: 2 });
  });

  test('past daily counts stay as they were', async () => {
    const words = await importWords(madeUpWords(3));
    setClock(start - DAY_MS, zone);
    await answerAll(words.slice(0, 1), true);
    setClock(start - 1);
    await answerAll(words.slice(1), true);
    const before = await loadTrend('daily', day);
    expect(before.points.filter((point) => point.reviews > 0).map((point) => point.reviews)).toEqual([3]);

    setClock(end + DAY_MS);
    expect(await loadTrend('daily', day)).toEqual(before);
  });
});

describe('travel in mid-ladder', () => {
  async function climbTwoSteps(zone) {
    setClock('2025-06-01T22:00Z', zone);
    const [word] = await importWords(['thrive']);
    await answer(word, true);
    passDays(1);
    return answer(word, true);
  }

  test('living a date twice takes no step twice and keeps the streak', async () => {
    const word = await climbTwoSteps('Pacific/Auckland');
    expect(word).toMatchObject({ step: 2, dueDay: '2025-06-04' });

    setClock('2025-06-03T07:00Z', 'Pacific/Honolulu');
    expect(await today()).toMatchObject({ day: '2025-06-02', due: 0, streak: 2 });
    expect(await answer(word, true)).toEqual(word);
    passDays(1);
    expect(await answer(word, true)).toEqual(word);
    passDays(1);
    expect(await answer(word, true)).toMatchObject({ step: 3, dueDay: '2025-06-06' });
  });

  test('skipping a date takes one step only', async () => {
    const word = await climbTwoSteps('Pacific/Honolulu');
    setClock('2025-06-03T18:00Z', 'Pacific/Auckland');
    expect(await today()).toMatchObject({ day: '2025-06-04', due: 1 });

    await answer(word, true);
    expect(await answer(word, true)).toMatchObject({ step: 3, dueDay: '2025-06-05' });
  });

  test('after a move from Berlin to Tokyo the day turns at midnight in Tokyo', async () => {
    const word = await climbTwoSteps('Europe/Berlin');
    setClock('2025-06-03T14:59Z', 'Asia/Tokyo');
    expect(await answer(word, true)).toEqual(word);
    setClock('2025-06-03T15:00Z');
    expect(await loadRound({ kind: 'due' })).toEqual([word]);
  });

  test('a clock set back gives no second step or goal, and stamps still rise', async () => {
    await saveSettings({ dailyGoal: 5 });
    const words = await importWords(madeUpWords(10));
    await answerAll(words.slice(0, 5), true);
    passDays(1);
    const word = await answer(words[0], true);

    passDays(-1);
    await launch();
    expect(await today()).toMatchObject({ due: 0, newLeft: 0, streak: 2 });
    expect(await answer(word, true)).toEqual(word);
    expect((await answer(word, false)).progressAt).toBeGreaterThan(word.progressAt);
  });
});

test('a streak built in Sydney is the same in London, and ends after a day without an answer', async () => {
  const [word] = await importWords(['thrive']);
  // Early one day and late the next, so that in London these answers would fall two to a day, with gaps.
  for (let day = 0; day < 30; day++) {
    setClock(Date.parse(`2025-06-01T${day % 2 ? '23' : '01'}:00+10:00`) + day * DAY_MS, 'Australia/Sydney');
    await answer(word, true);
  }
  expect((await today()).streak).toBe(30);
  setClock('2025-07-01T23:59+01:00', 'Europe/London');
  expect((await today()).streak).toBe(30);
  setClock('2025-07-02T00:00+01:00');
  expect((await today()).streak).toBe(0);
});
