import { addDays, daysBetween, daysFrom, mondayOf, type Day } from './study-day';
import { percentage } from './wording';

interface DayActivity {
  day: Day;
  reviews: number;
  correct: number;
  introduced: number;
  attempts: number;
  scoreSum: number;
}

export interface DayCount {
  day: Day;
  words: number;
}

export type Period = 'daily' | 'weekly';

export const FORECAST_DAYS = 30;
const POINTS = 7;
const CURVE_POINTS = 30;

/** The first day of each of the last seven days or weeks, oldest first. */
export function periodStarts(period: Period, today: Day): Day[] {
  const [latest, length] = period === 'daily' ? [today, 1] : [mondayOf(today), 7];
  return Array.from({ length: POINTS }, (_, index) => addDays(latest, (index + 1 - POINTS) * length));
}

export function summariseActivity(days: DayActivity[]) {
  const sum = (field: Exclude<keyof DayActivity, 'day'>) =>
    days.reduce((total, day) => total + day[field], 0);
  return {
    reviews: sum('reviews'),
    introduced: sum('introduced'),
    accuracy: sum('reviews') > 0 ? percentage(sum('correct'), sum('reviews')) : null,
    pronunciation: sum('attempts') > 0 ? Math.round(sum('scoreSum') / sum('attempts')) : null,
  };
}

export function trend(period: Period, today: Day, days: DayActivity[]) {
  const startOf = period === 'daily' ? (day: Day) => day : mondayOf;
  return periodStarts(period, today).map((start) => ({
    start,
    ...summariseActivity(days.filter(({ day }) => startOf(day) === start)),
  }));
}

/** How many words fall on or before `last`. */
export function wordsThrough(counts: DayCount[], last: Day): number {
  return counts.reduce((total, { day, words }) => (day <= last ? total + words : total), 0);
}

/** Each word's next review, by day. Overdue words count as today's. */
export function forecast(due: DayCount[], today: Day): DayCount[] {
  const byDay = new Map(due.map(({ day, words }) => [day, words]));
  return daysFrom(today, FORECAST_DAYS).map((day) => ({
    day,
    words: day === today ? wordsThrough(due, today) : (byDay.get(day) ?? 0),
  }));
}

/** The running total of mastered words, from the day before the first until today, and over a week at least. */
export function masteryCurve(mastered: DayCount[], today: Day): DayCount[] {
  const span = Math.max(POINTS, ...mastered.map(({ day }) => daysBetween(day, today) + 1));
  const points = Math.min(span, CURVE_POINTS);
  return Array.from({ length: points + 1 }, (_, index) => {
    const day = addDays(today, Math.round((index * span) / points) - span);
    return { day, words: wordsThrough(mastered, day) };
  });
}
