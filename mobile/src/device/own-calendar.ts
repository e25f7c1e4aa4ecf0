// Android has no default calendar, so the app keeps a local one, which no account syncs.
import * as Calendar from 'expo-calendar';

import palette from '@/styles/palette.json';

import { permissionGate } from './permission';

const NAME = 'AI Vocabulary';

export const calendarPermission = permissionGate(
  Calendar.getCalendarPermissionsAsync,
  Calendar.requestCalendarPermissionsAsync,
);

export async function findOwnCalendar(): Promise<string | undefined> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.find((calendar) => calendar.name === NAME && calendar.ownerAccount === NAME)?.id;
}

export async function ensureOwnCalendar(): Promise<string> {
  return (
    (await findOwnCalendar()) ??
    Calendar.createCalendarAsync({
      name: NAME,
      title: NAME,
      ownerAccount: NAME,
      color: palette.light.fill,
      source: { isLocalAccount: true, name: NAME, type: 'LOCAL' },
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    })
  );
}
