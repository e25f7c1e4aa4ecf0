import { STEP_DAYS } from './schedule';
import { streakOn, type StudyRun } from './streak';
import { addDays, daysFrom, type Day } from './study-day';
import { wordsThrough, type DayCount } from './trends';

export interface WidgetFigures {
  day: Day;
  due: number;
  streak: number;
  mastered: number;
}

/** What a widget shows on each day if the app stays closed, earliest first. The last entry holds from then on. */
export type WidgetSnapshot = WidgetFigures[];

// By then every word under study has fallen due and the streak has lapsed, so nothing changes any more.
const DAYS_AHEAD = Math.max(...STEP_DAYS);

export function widgetSnapshot(
  today: Day,
  schedule: DayCount[],
  run: StudyRun | null,
  mastered: number,
): WidgetSnapshot {
  // Yesterday comes back for a learner who flies west.
  return daysFrom(addDays(today, -1), DAYS_AHEAD + 2).map((day) => ({
    day,
    due: wordsThrough(schedule, day),
    streak: streakOn(day, run),
    mastered,
  }));
}

export function figuresOn(day: Day, snapshot: WidgetSnapshot): WidgetFigures | undefined {
  return snapshot.find((figures) => figures.day >= day) ?? snapshot.at(-1);
}
