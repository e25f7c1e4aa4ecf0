import { LearnerError } from '@vocab/core/learner-error';
import { addDays, instantAt } from '@vocab/core/study-day';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { now } from '../clock';
import { calendarPermission, ensureOwnCalendar } from '../own-calendar';
import { EVENT_MINUTES, type Calendars } from './types';

// Far enough to see past a holiday for which the learner deleted single days.
const SEARCH_DAYS = 31;

async function writableCalendars(): Promise<Calendar.Calendar[]> {
  const all = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return all.filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false);
}

async function comingEvents(): Promise<Calendar.Event[]> {
  const ids = (await writableCalendars()).map((calendar) => calendar.id);
  const { day } = now();
  const [from, to] = [new Date(addDays(day, -1)), new Date(addDays(day, SEARCH_DAYS))];
  return ids.length > 0 ? Calendar.getEventsAsync(ids, from, to) : [];
}

export const calendars: Calendars = {
  kind: 'phone',
  permission: calendarPermission,

  async choices() {
    return (await writableCalendars()).map(({ id, title, source }) => ({ id, title, account: source.name }));
  },

  async defaultId() {
    const writable = await writableCalendars();
    if (Platform.OS === 'android') {
      return (writable.find((calendar) => calendar.isPrimary) ?? writable[0])?.id ?? ensureOwnCalendar();
    }
    const calendar = await Calendar.getDefaultCalendarAsync().catch(() => writable[0]);
    if (!calendar) {
      throw new LearnerError('This phone has no calendar. Open the Calendar app, add one and try again.');
    }
    return calendar.id;
  },

  async series(knownId) {
    const known = knownId ? await Calendar.getEventAsync(knownId).catch(() => null) : null;
    // Each occurrence is a row. One that the learner edited alone has an id of its own, and goes with its series.
    const rows = [...(await comingEvents()), ...(known ? [known] : [])].filter(
      (event) => event.recurrenceRule && !event.isDetached && !event.originalId,
    );
    const byId = new Map(
      rows.map(({ id, calendarId, notes }) => [id, { id, calendarId, notes: notes ?? '' }]),
    );
    return [...byId.values()];
  },

  // It has no alarm, since the daily notification rings at the same minute.
  create(calendarId, { title, notes, firstDay, time }, timeZone) {
    const start = instantAt(firstDay, time, timeZone);
    return Calendar.createEventAsync(calendarId, {
      title,
      notes,
      timeZone,
      ...(Platform.OS === 'android' && { endTimeZone: timeZone }),
      startDate: new Date(start),
      endDate: new Date(start + EVENT_MINUTES * 60_000),
      recurrenceRule: { frequency: Calendar.Frequency.DAILY },
      availability: Calendar.Availability.FREE,
    });
  },

  // Without the option iOS would remove only the first day.
  remove: ({ id }) => Calendar.deleteEventAsync(id, { futureEvents: true }),
};
