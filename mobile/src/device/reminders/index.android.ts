import { addDays } from '@vocab/core/study-day';
import * as Calendar from 'expo-calendar';

import { now } from '../clock';
import { calendarPermission, ensureOwnCalendar, findOwnCalendar } from '../own-calendar';
import type { ReminderDraft, Reminders, SystemReminder } from './types';

const SEARCH_DAYS_BACK = 3650;
const SEARCH_DAYS_AHEAD = 3;

async function create({ title, notes, day }: ReminderDraft): Promise<string> {
  // Android wants an all-day event to run from UTC midnight to UTC midnight.
  return Calendar.createEventAsync(await ensureOwnCalendar(), {
    title,
    notes,
    allDay: true,
    timeZone: 'UTC',
    startDate: new Date(day),
    endDate: new Date(addDays(day, 1)),
  });
}

const remove = ({ id }: SystemReminder) => Calendar.deleteEventAsync(id);

export const reminders: Reminders = {
  kind: 'list',
  destination: 'my calendar',
  explanation:
    'Android has no reminders list that apps can use, so each due word becomes a silent all-day event in a calendar kept on this phone. It goes once you know the word.',
  permission: calendarPermission,

  async all() {
    const calendarId = await findOwnCalendar();
    if (!calendarId) {
      return [];
    }
    const { day } = now();
    const [from, to] = [new Date(addDays(day, -SEARCH_DAYS_BACK)), new Date(addDays(day, SEARCH_DAYS_AHEAD))];
    const events = await Calendar.getEventsAsync([calendarId], from, to);
    return events.map(({ id, notes }) => ({ id, notes: notes ?? '', done: false }));
  },

  create,
  complete: remove,
  reopen: async (_removed, draft) => void (await create(draft)),
  remove,
};
