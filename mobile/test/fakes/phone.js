// The state of the phone that every fake native module reads.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const GRANTED = { granted: true, canAskAgain: true };
export const DENIED = { granted: false, canAskAgain: false };

export const phone = {};

export const calendarNamed = (title, details) => ({
  id: title.toLowerCase(),
  title,
  name: title,
  ownerAccount: 'learner',
  source: { name: 'learner@example.com' },
  allowsModifications: true,
  ...details,
});

export function newPhone() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'vocab-phone-'));
  ['databases', 'cache', 'documents'].forEach((name) => fs.mkdirSync(path.join(folder, name)));
  Object.assign(phone, {
    folder,
    zone: 'UTC',
    calendarSystem: 'gregory',
    camera: GRANTED,
    calendarAccess: GRANTED,
    notificationAccess: GRANTED,
    notifications: new Map(),
    deliveredNotifications: new Set(),
    notificationHandler: null,
    notificationResponse: null,
    notificationListeners: new Set(),
    appGroup: new Map(),
    widgetUpdates: [],
    vibrations: [],
    keychain: new Map(),
    pickedFile: null,
    sharedFile: null,
    calendars: [calendarNamed('Personal')],
    defaultCalendar: 'personal',
    calendarItems: [],
    /** Called before each SQL statement and calendar change. It may throw. */
    beforeStep: () => undefined,
  });
}

export const discardPhone = () => fs.rmSync(phone.folder, { recursive: true });

/** Fails the nth step from now, once. The result says whether that step was reached. */
export function failStep(nth, message = 'disk I/O error') {
  const fault = { reached: false };
  let steps = 0;
  phone.beforeStep = () => {
    if (++steps === nth) {
      fault.reached = true;
      throw new Error(message);
    }
  };
  return fault;
}

export function stopFailing() {
  phone.beforeStep = () => undefined;
}
