import fc from 'fast-check';
import { expect, test } from 'vitest';

import { streakOn } from '../src/streak';
import { addDays } from '../src/study-day';
import { wordsThrough } from '../src/trends';
import { figuresOn, widgetSnapshot } from '../src/widget-snapshot';

const TODAY = '2027-02-26';

test('words pile up and the streak lapses while the app stays closed', () => {
  const schedule = [
    { day: '2027-02-20', words: 2 },
    { day: '2027-02-27', words: 5 },
    { day: '2027-03-01', words: 1 },
  ];
  const snapshot = widgetSnapshot(TODAY, schedule, { lastDay: TODAY, length: 4 }, 9);

  expect(figuresOn(TODAY, snapshot)).toEqual({ day: TODAY, due: 2, streak: 4, mastered: 9 });
  expect(figuresOn('2027-02-27', snapshot)).toMatchObject({ due: 7, streak: 4 });
  expect(figuresOn('2027-02-28', snapshot)).toMatchObject({ due: 7, streak: 0 });
  expect(figuresOn('2030-01-01', snapshot)).toMatchObject({ due: 8, streak: 0, mastered: 9 });
  expect(figuresOn(TODAY, [])).toBeUndefined();
});

test('from yesterday on, the widget shows what the app would', () => {
  const day = (min, max) => fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));
  fc.assert(
    fc.property(
      fc.array(fc.record({ day: day(-30, 7), words: fc.nat(50) })),
      fc.option(fc.record({ lastDay: day(-5, 1), length: fc.nat(400) })),
      day(-1, 60),
      (schedule, run, later) => {
        expect(figuresOn(later, widgetSnapshot(TODAY, schedule, run, 3))).toMatchObject({
          due: wordsThrough(schedule, later),
          streak: streakOn(later, run),
        });
      },
    ),
    { seed: 9 },
  );
});
