import { newWordAllowance } from '@vocab/core/schedule';
import { streakOn } from '@vocab/core/streak';
import { addDays, type Day } from '@vocab/core/study-day';
import { summariseActivity, wordsThrough } from '@vocab/core/trends';

import { useSettings } from '@/state/settings';
import { read, type Db } from '@/storage/database';
import { dueByDay, latestStudyRun, totalsBetween, wordTotals } from '@/storage/totals';

export type Today = Awaited<ReturnType<typeof loadToday>>;

export async function activityOn(db: Db, day: Day) {
  const activity = summariseActivity(await totalsBetween(db, day, day));
  return { ...activity, allowance: newWordAllowance(useSettings.getState().dailyGoal, activity.introduced) };
}

export function loadToday(day: Day) {
  return read(async (db) => {
    const [totals, schedule, { accuracy, introduced, allowance }, run] = await Promise.all([
      wordTotals(db),
      dueByDay(db),
      activityOn(db, day),
      latestStudyRun(db),
    ]);
    const unseen = totals.words - totals.learning - totals.mastered;
    return {
      ...totals,
      day,
      schedule,
      unseen,
      accuracy,
      introduced,
      due: wordsThrough(schedule, day),
      dueTomorrow: wordsThrough(schedule, addDays(day, 1)),
      nextReview: schedule.find((entry) => entry.day > day) ?? null,
      newLeft: Math.min(unseen, allowance),
      streak: streakOn(day, run),
    };
  });
}
