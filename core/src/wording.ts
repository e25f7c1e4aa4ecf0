import { daysBetween, type Day } from './study-day';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function figure(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, noun: string): string {
  return `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** 0% and 100% are kept for none and all, so that 499 of 500 never reads as finished. */
export function percentage(part: number, whole: number): number {
  if (part === 0) {
    return 0;
  }
  return part === whole ? 100 : Math.min(99, Math.max(1, Math.round((100 * part) / whole)));
}

export function shortDate(day: Day): string {
  const date = new Date(day);
  return `${MONTHS[date.getUTCMonth()]} ${date.getUTCDate()}`;
}

export function longDate(day: Day): string {
  return `${shortDate(day)}, ${day.slice(0, 4)}`;
}

export function weekday(day: Day): string {
  return `${WEEKDAYS[new Date(day).getUTCDay()]}`;
}

export function relativeDay(day: Day, today: Day): string {
  const gap = daysBetween(today, day);
  if (Math.abs(gap) <= 1) {
    return `${['yesterday', 'today', 'tomorrow'][gap + 1]}`;
  }
  return gap > 0 ? `in ${gap} days` : `${-gap} days ago`;
}
