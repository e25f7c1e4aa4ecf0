// The native half of expo-calendar. The package's own JavaScript, with its argument checks, runs on top.
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { phone } from './phone';

const permitted =
  (call) =>
  async (...args) => {
    if (!phone.calendarAccess.granted) {
      throw new Error('Missing permission');
    }
    return call(...args);
  };

const changing = (call) =>
  permitted((...args) => {
    phone.beforeStep('calendar');
    return call(...args);
  });

function itemById(id) {
  const item = phone.calendarItems.find((candidate) => candidate.id === id);
  if (!item) {
    throw Object.assign(new Error(`Item ${id} could not be found`), { code: 'ERR_REMINDER_NOT_FOUND' });
  }
  return item;
}

function add({ calendarId = phone.defaultCalendar, ...details }) {
  if (!phone.calendars.some(({ id }) => id === calendarId)) {
    throw new Error('No calendar has been set');
  }
  const id = randomUUID();
  phone.calendarItems.push({ ...details, id, calendarId });
  return id;
}

const remove = (id) => void phone.calendarItems.splice(phone.calendarItems.indexOf(itemById(id)), 1);
const itemsIn = (ids) =>
  phone.calendarItems.filter((item) => ids.includes(item.calendarId)).map((item) => ({ ...item }));
const access = async () => phone.calendarAccess;

const DAY_MS = 86_400_000;
const onIos = Platform.OS === 'ios';

/** A daily series gives one row a day, all with its id. Android leaves out hidden calendars. */
function eventsBetween(start, end, calendarIds) {
  const shown = phone.calendars.filter(({ isVisible }) => isVisible !== false).map(({ id }) => id);
  const occurrences = (event) =>
    Array.from({ length: event.recurrenceRule ? 400 : 1 }, (_, days) => {
      const later = (date) => new Date(Date.parse(date) + days * DAY_MS).toISOString();
      return { ...event, startDate: later(event.startDate), endDate: later(event.endDate) };
    });
  return itemsIn(calendarIds.filter((id) => shown.includes(id)))
    .filter((item) => item.endDate)
    .flatMap(occurrences)
    .filter((event) => event.startDate >= start && event.endDate <= end);
}

function deleteEvent({ id, instanceStartDate }, { futureEvents }) {
  const event = phone.calendarItems.find((item) => item.id === id);
  // iOS says nothing of a missing event. Either system may take just one day out of a series.
  const oneDayOnly = event?.recurrenceRule && (instanceStartDate || (onIos && !futureEvents));
  if (!oneDayOnly && (event || !onIos)) {
    remove(id);
  }
}

const iosOnly = {
  getDefaultCalendarAsync: permitted(() => {
    const calendar = phone.calendars.find(({ id }) => id === phone.defaultCalendar);
    if (!calendar) {
      throw new Error('Could not find the default calendar');
    }
    return calendar;
  }),
  getRemindersPermissionsAsync: access,
  requestRemindersPermissionsAsync: access,
  getRemindersAsync: permitted((_start, _end, calendarIds) =>
    itemsIn(calendarIds).filter((item) => !item.endDate),
  ),
  getReminderByIdAsync: permitted((id) => ({ ...itemById(id) })),
  saveReminderAsync: changing((details) => {
    if (!details.id) {
      return add({ completed: false, ...details });
    }
    // An update blanks each of these that it leaves out.
    return Object.assign(itemById(details.id), { title: '', notes: null, location: null }, details).id;
  }),
  deleteReminderAsync: changing(remove),
};

export const nativeCalendar = {
  ...(onIos && iosOnly),
  getCalendarPermissionsAsync: access,
  requestCalendarPermissionsAsync: access,
  getCalendarsAsync: permitted(() => [...phone.calendars]),
  saveCalendarAsync: changing((details) => {
    const id = randomUUID();
    phone.calendars.push({ ...details, id, allowsModifications: true });
    return id;
  }),
  getEventsAsync: permitted(eventsBetween),
  getEventByIdAsync: permitted((id) => ({ ...itemById(id) })),
  saveEventAsync: changing(add),
  deleteEventAsync: changing(deleteEvent),
};
