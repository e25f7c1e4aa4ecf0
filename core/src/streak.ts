import { addDays, type Day } from './study-day';

/** The latest unbroken run of study days. */
export interface StudyRun {
  lastDay: Day;
  length: number;
}

/** A run may end after `today`, for a learner who has just flown west over the date line. */
export function streakOn(today: Day, run: StudyRun | null): number {
  return run && addDays(run.lastDay, 1) >= today ? run.length : 0;
}
