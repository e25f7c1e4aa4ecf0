/** A calendar day, "YYYY-MM-DD". Days compare and sort as strings. */
export type Day = string;

/** An instant, with the day on which it falls where the learner is. */
export interface Moment {
  at: number;
  day: Day;
}

const DAY_MS = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

/** What a wall clock in the zone reads at that instant, expressed as if it were UTC. */
function wallClock(at: number, timeZone: string): number {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US-u-ca-gregory', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  const parts = format.formatToParts(at);
  const field = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  return Date.UTC(field('year'), field('month') - 1, field('day'), field('hour'), field('minute'));
}

function utcDay(at: number): Day {
  return new Date(at).toISOString().slice(0, 10);
}

export function dayAt(at: number, timeZone: string): Day {
  return utcDay(wallClock(at, timeZone));
}

/** The instant at which the zone's clocks read `time` ("HH:mm") on that day, or the first one after a skipped hour. */
export function instantAt(day: Day, time: string, timeZone: string): number {
  const wanted = Date.parse(`${day}T${time}:00Z`);
  const withOffsetOf = (at: number) => wanted - (wallClock(at, timeZone) - at);
  const before = withOffsetOf(wanted - DAY_MS);
  const after = withOffsetOf(wanted + DAY_MS);
  return wallClock(before, timeZone) !== wanted && wallClock(after, timeZone) === wanted ? after : before;
}

// Days are counted in UTC, where every day has 24 hours.
export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}

export function mondayOf(day: Day): Day {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export function monthOf(day: Day): string {
  return day.slice(0, 7);
}
