import { dayAt, type Moment } from '@vocab/core/study-day';
import { getCalendars } from 'expo-localization';

// Hermes's Date keeps the zone that the app started in, so the zone is asked of the system each time.
export function timeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function now(): Moment {
  const at = Date.now();
  return { at, day: dayAt(at, timeZone()) };
}
