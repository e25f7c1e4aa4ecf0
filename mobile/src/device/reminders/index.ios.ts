import { LearnerError } from '@vocab/core/learner-error';
import { instantAt } from '@vocab/core/study-day';
import * as Calendar from 'expo-calendar';
import { CalendarIdentifier, getCalendars } from 'expo-localization';

import { timeZone } from '../clock';
import { permissionGate } from '../permission';
import type { ReminderDraft, Reminders } from './types';

const GREGORIAN = [null, CalendarIdentifier.GREGORY, CalendarIdentifier.ISO8601];

async function writableLists(): Promise<string[]> {
  const lists = await Calendar.getCalendarsAsync(Calendar.EntityTypes.REMINDER);
  return lists.filter((list) => list.allowsModifications).map((list) => list.id);
}

function detailsOf({ title, notes, link, day }: ReminderDraft): Calendar.Reminder {
  // The library splits a date by the phone's own calendar, which gives a wrong year unless that is Gregorian.
  if (!GREGORIAN.includes(getCalendars()[0].calendar)) {
    return { title, notes, url: link };
  }
  const noon = new Date(instantAt(day, '12:00', timeZone()));
  return { title, notes, url: link, allDay: true, startDate: noon, dueDate: noon };
}

async function setCompleted(id: string, completed: boolean): Promise<void> {
  // An update blanks the title, notes and location unless they are sent again.
  const { title, notes, location } = await Calendar.getReminderAsync(id);
  await Calendar.updateReminderAsync(id, { title, notes, location, completed });
}

export const reminders: Reminders = {
  kind: 'list',
  destination: 'Reminders',
  explanation:
    'Makes one silent reminder for each due word, and ticks it off once you know the word. Your Reminders list may sync to iCloud.',
  permission: permissionGate(
    Calendar.getRemindersPermissionsAsync,
    Calendar.requestRemindersPermissionsAsync,
  ),

  async all() {
    const lists = await writableLists();
    const found = lists.length > 0 ? await Calendar.getRemindersAsync(lists, null, null, null) : [];
    return found.map(({ id = '', notes, completed = false }) => ({
      id,
      notes: notes ?? '',
      done: completed,
    }));
  },

  async create(draft) {
    try {
      return await Calendar.createReminderAsync(null, detailsOf(draft));
    } catch {
      // The phone may have lists but no default one.
      const [list] = await writableLists();
      if (!list) {
        throw new LearnerError(
          'This phone has no reminders list. Open the Reminders app, make a list and try again.',
        );
      }
      return Calendar.createReminderAsync(list, detailsOf(draft));
    }
  },

  complete: ({ id }) => setCompleted(id, true),

  reopen: ({ id }) =>
    setCompleted(id, false).catch((error: { code?: string }) => {
      // One that the learner has cleared away stays gone.
      if (error.code !== 'ERR_REMINDER_NOT_FOUND') {
        throw error;
      }
    }),

  remove: ({ id }) => Calendar.deleteReminderAsync(id),
};
