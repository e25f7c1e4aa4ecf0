import { LearnerError } from '@vocab/core/learner-error';
import { oneAtATime } from '@vocab/core/one-at-a-time';
import { addDays, instantAt } from '@vocab/core/study-day';
import { createURL } from 'expo-linking';

import { now, timeZone } from '@/device/clock';
import { calendars } from '@/device/daily-event';
import type { CalendarChoice, EventDraft, PhoneCalendars } from '@/device/daily-event/types';
import { useSettings } from '@/state/settings';

import { createMirror } from './create-mirror';
import { ownTag } from './own-tag';
import { saveSettings } from './settings';

interface Plan {
  calendarId: string | null;
  time: string;
  zone: string;
}

// The marker in the notes is how the event is known as ours: ids can change, and a crash can lose one.
// It also says what the event was made for, since iOS reads a zone back only as an abbreviation.
const MARKER = /vocab-daily:(?<tag>[\da-f]+)\/(?<slot>[\w:/+-]+)/;

const slotOf = ({ time, zone }: Plan) => `${time}/${zone}`;

const exclusively = oneAtATime();

function draftAt(time: string, zone: string, ...remarks: string[]): EventDraft {
  const { day } = now();
  const reading = new Date(instantAt(day, time, zone)).toLocaleTimeString('en-GB', {
    timeZone: zone,
    hourCycle: 'h23',
  });
  return {
    title: 'Review your words',
    notes: [createURL('/review'), ...remarks].join('\n\n'),
    // A series that began in the hour that the clocks skip would run an hour late for ever.
    firstDay: reading.startsWith(time) ? day : addDays(day, 1),
    time,
  };
}

async function markedSeries(phone: PhoneCalendars) {
  return (await phone.series(useSettings.getState().calendarEventId)).flatMap((series) => {
    const { tag, slot } = MARKER.exec(series.notes)?.groups ?? {};
    return tag ? [{ ...series, tag, slot }] : [];
  });
}

async function usableId(phone: PhoneCalendars, calendarId?: string | null): Promise<string | undefined> {
  return (await phone.choices()).find(({ id }) => id === calendarId)?.id;
}

/** Leaves the one series that the plan asks for, or none, and returns its id. */
async function reconcile(phone: PhoneCalendars, tag: string, plan: Plan | null): Promise<string | null> {
  const marked = await markedSeries(phone);
  const chosenId = await usableId(phone, plan?.calendarId);
  const fitting = marked.filter(
    (series) => plan && series.slot === slotOf(plan) && series.calendarId === (chosenId ?? series.calendarId),
  );
  // The same event from another device that shares the calendar will do as well.
  const kept = fitting.find((series) => series.tag === tag) ?? fitting[0];
  // Updating a series loses parts of it, so it is replaced. Removing comes first, so that a crash can't leave two.
  for (const series of marked.filter((other) => other !== kept && other.tag === tag)) {
    await phone.remove(series);
  }
  if (kept || !plan) {
    return kept?.id ?? null;
  }
  const draft = draftAt(
    plan.time,
    plan.zone,
    'To move or remove this event, use Settings in AI Vocabulary.',
    `vocab-daily:${tag}/${slotOf(plan)}`,
  );
  return phone.create(chosenId ?? (await phone.defaultId()), draft, plan.zone);
}

async function permittedCalendars(): Promise<PhoneCalendars | null> {
  return calendars.kind === 'phone' && (await calendars.permission.check()) === 'granted' ? calendars : null;
}

export const dailyEventMirror = createMirror(
  () => {
    const { reminderTag: tag, calendarSyncOn, calendarId, reminderTime: time } = useSettings.getState();
    return { tag, plan: calendarSyncOn ? { calendarId, time, zone: timeZone() } : null };
  },
  ({ tag, plan }) =>
    exclusively(async () => {
      const phone = tag && (await permittedCalendars());
      if (!phone) {
        return;
      }
      const calendarEventId = await reconcile(phone, tag, plan);
      if (calendarEventId !== useSettings.getState().calendarEventId) {
        await saveSettings({ calendarEventId });
      }
    }),
);

/** Null while the app has no permission to see them. */
export async function loadCalendarChoices(): Promise<CalendarChoice[] | null> {
  return (await permittedCalendars())?.choices() ?? null;
}

/** Puts the event in that calendar, else the last one used, else the phone's default. A failure leaves the settings as they were. */
export async function turnOnDailyEvent(phone: PhoneCalendars, chosenId?: string): Promise<void> {
  const { calendarSyncOn, calendarId: earlierId } = useSettings.getState();
  const calendarId = (await usableId(phone, chosenId ?? earlierId)) ?? (await phone.defaultId());
  const tag = await ownTag();
  try {
    // The learner's word outranks an event that an earlier install or another device left in this calendar.
    await exclusively(async () => {
      for (const series of await markedSeries(phone)) {
        if (series.tag !== tag && series.calendarId === calendarId) {
          await phone.remove(series);
        }
      }
    });
    await saveSettings({ calendarSyncOn: true, calendarId });
    await dailyEventMirror.refresh();
  } catch (cause) {
    await saveSettings({ calendarSyncOn, calendarId: earlierId });
    throw new LearnerError('The event could not be added to that calendar. Try again.', { cause });
  }
}

export async function turnOffDailyEvent(): Promise<void> {
  await saveSettings({ calendarSyncOn: false });
  await dailyEventMirror.refresh().catch((cause: unknown) => {
    throw new LearnerError('The event could not be removed just now. The app will try again.', { cause });
  });
}

/** The event as a browser offers it, in a file. */
export function dailyEventDraft(): EventDraft {
  return draftAt(useSettings.getState().reminderTime, timeZone());
}
