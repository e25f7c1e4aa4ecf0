import { Platform } from 'react-native';

import { calendars } from '@/device/daily-event';
import { dailyEventMirror, turnOffDailyEvent, turnOnDailyEvent } from '@/services/daily-event';
import { deleteAllData } from '@/services/delete-all';
import { saveSettings } from '@/services/settings';
import { useSettings } from '@/state/settings';

import { calendarNamed, DENIED, failStep, GRANTED, phone, stopFailing } from '../fakes/phone';
import { backUp, launch, passDays, setClock, switchToNewPhone } from '../support/learner';

const turnOn = (calendarId) => turnOnDailyEvent(calendars, calendarId);
const starts = () => phone.calendarItems.map((event) => event.startDate);

async function moveTo(reminderTime) {
  await saveSettings({ reminderTime });
  await dailyEventMirror.refreshIfChanged();
}

async function relaunch() {
  await launch();
  await dailyEventMirror.refresh();
}

beforeEach(() => launch());

test('two taps at once and ten launches leave one silent event, which is never made again', async () => {
  await Promise.all([turnOn(), turnOn()]);
  const made = structuredClone(phone.calendarItems);
  for (let count = 0; count < 10; count++) {
    passDays(9);
    await relaunch();
  }
  expect(phone.calendarItems).toEqual(made);
  expect(made).toHaveLength(1);
  expect(made[0].alarms).toBeUndefined();
});

test('the event moves with the time, the zone and the calendar, and goes when turned off', async () => {
  phone.calendars.push(calendarNamed('School'));
  await turnOn();
  await moveTo('07:30');
  expect(starts()).toEqual(['2025-06-02T07:30:00.000Z']);

  setClock(Date.now(), 'Asia/Tokyo');
  await dailyEventMirror.refreshIfChanged();
  expect(phone.calendarItems).toMatchObject([
    { startDate: '2025-06-01T22:30:00.000Z', timeZone: 'Asia/Tokyo' },
  ]);

  await turnOn('school');
  expect(phone.calendarItems).toMatchObject([{ calendarId: 'school' }]);
  await turnOffDailyEvent();
  expect(phone.calendarItems).toEqual([]);
  await turnOn();
  expect(phone.calendarItems).toMatchObject([{ calendarId: 'school' }]);
});

test.each(['Etc/GMT+5', 'America/Port-au-Prince', 'America/Argentina/Buenos_Aires'])(
  'an event made in %s is recognised',
  async (zone) => {
    phone.zone = zone;
    await turnOn();
    const [{ id }] = phone.calendarItems;
    await relaunch();
    expect(phone.calendarItems).toMatchObject([{ id }]);
  },
);

test('a series never starts in the hour that the clocks skip', async () => {
  setClock('2027-03-28T10:00Z', 'Europe/Berlin');
  await saveSettings({ reminderTime: '02:30' });
  await turnOn();
  expect(starts()).toEqual(['2027-03-29T00:30:00.000Z']);
});

test.each([
  ['turning on', () => undefined, turnOn],
  ['moving', turnOn, () => moveTo('07:30')],
  ['turning off', turnOn, turnOffDailyEvent],
])(
  'a crash at any step of %s leaves no duplicate, and the next launch finishes',
  async (_name, before, act) => {
    let step = 0;
    for (let reached = true; reached;) {
      await switchToNewPhone();
      await before();
      const fault = failStep(++step);
      const failOnce = phone.beforeStep;
      // A killed app can't clean up either, so all that follows is SQLite's own rollback.
      phone.beforeStep = (next) => {
        if (fault.reached && next !== 'ROLLBACK') {
          throw new Error('The app was killed');
        }
        failOnce();
      };
      await act().catch(() => undefined);
      reached = fault.reached;
      stopFailing();
      expect(phone.calendarItems.length).toBeLessThan(2);

      await relaunch();
      const { calendarSyncOn, reminderTime } = useSettings.getState();
      expect([step, starts()]).toEqual([step, calendarSyncOn ? [`2025-06-02T${reminderTime}:00.000Z`] : []]);
    }
    expect(step).toBeGreaterThan(8);
  },
);

test('an event whose id has changed is still ours, and one that took its id is not', async () => {
  await turnOn();
  const [ours] = phone.calendarItems;
  const yoga = { ...ours, title: 'Yoga', notes: null };
  ours.id = 'renumbered';
  phone.calendarItems.push({ ...yoga });
  await relaunch();
  expect(phone.calendarItems).toHaveLength(2);

  await turnOffDailyEvent();
  expect(phone.calendarItems).toEqual([yoga]);
});

test('one day that the learner moved is not taken for the series', async () => {
  await turnOn();
  const [series] = phone.calendarItems;
  const detached = Platform.select({ ios: { isDetached: true }, android: { originalId: series.id } });
  phone.calendarItems.unshift({ ...series, ...detached, id: 'moved' });
  await relaunch();
  expect(phone.calendarItems.map(({ id }) => id)).toEqual(['moved', series.id]);
});

test('hiding the calendar makes no second event, and turning off still removes the first', async () => {
  phone.calendars.push(calendarNamed('School'));
  await turnOn('school');
  phone.calendars[1].isVisible = false;
  await relaunch();
  expect(phone.calendarItems).toMatchObject([{ calendarId: 'school' }]);

  await turnOffDailyEvent();
  expect(phone.calendarItems).toEqual([]);
});

test('a deleted calendar’s event comes back in the default one', async () => {
  phone.calendars.push(calendarNamed('School'));
  await turnOn('school');
  phone.calendars.pop();
  phone.calendarItems = [];
  await relaunch();
  expect(phone.calendarItems).toMatchObject([{ calendarId: 'personal' }]);
});

test('a new install takes over the old one’s event, and the old one adds none beside it', async () => {
  await turnOn();
  const { reminderTag: first } = useSettings.getState();
  await saveSettings({ reminderTag: null, calendarSyncOn: false, calendarEventId: null });
  await relaunch();
  expect(phone.calendarItems).toMatchObject([{ notes: expect.stringContaining(first) }]);

  await turnOn();
  const takenOver = [{ notes: expect.stringContaining(useSettings.getState().reminderTag) }];
  expect(phone.calendarItems).toMatchObject(takenOver);

  await saveSettings({ reminderTag: first, calendarEventId: null });
  await relaunch();
  expect(phone.calendarItems).toMatchObject(takenOver);
});

test('delete-all removes the event from a hidden calendar', async () => {
  phone.calendars.push(calendarNamed('School'));
  await turnOn('school');
  phone.calendars[1].isVisible = false;
  await deleteAllData();
  expect(phone.calendarItems).toEqual([]);
});

test('an event that outlives delete-all for want of permission goes once it is back', async () => {
  await turnOn();
  phone.calendarAccess = DENIED;
  await deleteAllData();
  expect(phone.calendarItems).toHaveLength(1);

  phone.calendarAccess = GRANTED;
  await relaunch();
  expect(phone.calendarItems).toEqual([]);
});

test('a phone with only read-only calendars gets the app’s own on Android, and advice on iOS', async () => {
  phone.calendars = [calendarNamed('Holidays', { allowsModifications: false })];
  if (Platform.OS === 'ios') {
    await expect(turnOn()).rejects.toThrow('no calendar');
    expect(useSettings.getState().calendarSyncOn).toBe(false);
    return;
  }
  await turnOn();
  expect(phone.calendars[1].title).toBe('AI Vocabulary');
  expect(phone.calendarItems).toMatchObject([{ calendarId: phone.calendars[1].id }]);
});

test('the calendar settings stay out of a backup', async () => {
  await turnOn();
  expect((await backUp()).text).not.toMatch(/calendar/i);
});
