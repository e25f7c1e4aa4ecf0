import type { Day } from '@vocab/core/study-day';

import type { PermissionGate } from '../permission';

export const EVENT_MINUTES = 15;

export interface EventDraft {
  title: string;
  notes: string;
  firstDay: Day;
  /** "HH:mm" */
  time: string;
}

export interface CalendarChoice {
  id: string;
  title: string;
  account: string;
}

interface EventSeries {
  id: string;
  calendarId: string;
  notes: string;
}

/** The calendars that the system keeps. Their events may be anyone's. */
export interface PhoneCalendars {
  kind: 'phone';
  permission: PermissionGate;
  /** Those that can be seen and written to. */
  choices(): Promise<CalendarChoice[]>;
  /** Makes one on an Android phone that has none. */
  defaultId(): Promise<string>;
  /** Every series that repeats in the coming weeks, and the one with `knownId` wherever it is. */
  series(knownId: string | null): Promise<EventSeries[]>;
  /** Returns the new series' id. */
  create(calendarId: string, draft: EventDraft, timeZone: string): Promise<string>;
  remove(series: EventSeries): Promise<void>;
}

interface CalendarFile {
  kind: 'file';
  offer(draft: EventDraft): Promise<void>;
}

export type Calendars = PhoneCalendars | CalendarFile;
