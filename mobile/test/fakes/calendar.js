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
    throw new Error(`Item ${id} could not be found`);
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

const reminders = {
  getRemindersPermissionsAsync: access,
  requestRemindersPermissionsAsync: access,
  getRemindersAsync: permitted((_start, _end, calendarIds) => itemsIn(calendarIds)),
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
  ...(Platform.OS === 'ios' && reminders),
  getCalendarPermissionsAsync: access,
  requestCalendarPermissionsAsync: access,
  getCalendarsAsync: permitted(() => [...phone.calendars]),
  saveCalendarAsync: changing((details) => {
    const id = randomUUID();
    phone.calendars.push({ ...details, id, allowsModifications: true });
    return id;
  }),
  getEventsAsync: permitted((start, end, calendarIds) =>
    itemsIn(calendarIds).filter((event) => event.startDate >= start && event.endDate <= end),
  ),
  saveEventAsync: changing(add),
  deleteEventAsync: changing(({ id }) => remove(id)),
};
