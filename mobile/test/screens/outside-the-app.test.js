import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { refreshMirrors } from '@/services/mirrors';

import { tapNotification } from '../fakes/notifications';
import { calendarNamed, DENIED, GRANTED, phone } from '../fakes/phone';
import { openApp, skipOnboarding, tap, wait } from '../support/app';
import { setAppState, widgetFigures } from '../support/home-screen';
import { answerAll, importWords, passDays } from '../support/learner';

const SWITCH = 'Add to my calendar';
const toggle = () => tap(SWITCH, 'switch');
const calendarSwitch = () => screen.getByRole('switch', { name: SWITCH });

async function twoWordsDue() {
  await skipOnboarding();
  await answerAll(await importWords(['apple', 'pear']), true);
  passDays(1);
  await refreshMirrors();
}

async function knowCards(count) {
  for (let card = 0; card < count; card++) {
    await tap(/^Show answer/);
    await tap(/^Knew it/);
  }
}

describe('the calendar switch', () => {
  test('check 9: calendar sync', async () => {
    phone.zone = 'America/New_York';
    await skipOnboarding({ reminderTime: '07:45' });
    await openApp('/settings');
    await tap('Reminders and calendar');
    await toggle();

    expect(calendarSwitch()).toBeChecked();
    expect(phone.calendarItems).toMatchObject([
      {
        calendarId: 'personal',
        title: 'Review your words',
        startDate: '2025-06-02T11:45:00.000Z',
        endDate: '2025-06-02T12:00:00.000Z',
        timeZone: 'America/New_York',
      },
    ]);
    expect(phone.calendarItems[0].recurrenceRule).toEqual({ frequency: 'daily' });
  });

  test('offers the writable calendars, moves the event to the chosen one and removes it', async () => {
    phone.calendars.push(calendarNamed('School'), calendarNamed('Holidays', { allowsModifications: false }));
    await skipOnboarding();
    await openApp('/schedule');
    await toggle();
    expect(await screen.findByRole('radio', { name: /Personal/ })).toBeChecked();
    expect(screen.queryByText('Holidays')).toBeNull();

    await tap(/School/, 'radio');
    expect(screen.getByRole('radio', { name: /School/ })).toBeChecked();
    expect(phone.calendarItems).toMatchObject([{ calendarId: 'school' }]);

    await toggle();
    expect(phone.calendarItems).toEqual([]);
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('explains a refusal, stays off and works once access is allowed', async () => {
    await skipOnboarding();
    await openApp('/schedule');
    expect(screen.queryByText(/Calendar access is off/)).toBeNull();
    phone.calendarAccess = DENIED;
    await toggle();
    expect(await screen.findByText(/Calendar access is off/)).toBeOnTheScreen();
    expect(calendarSwitch()).not.toBeChecked();
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    phone.calendarAccess = GRANTED;
    act(() => setAppState('active'));
    await wait();
    expect(screen.queryByText(/Calendar access is off/)).toBeNull();
    await toggle();
    expect(phone.calendarItems).toHaveLength(1);
  });

  test('says so when access was taken away while it was on', async () => {
    await skipOnboarding({ calendarSyncOn: true });
    phone.calendarAccess = { granted: false, canAskAgain: true };
    await openApp('/schedule');
    expect(await screen.findByText(/Calendar access is off/)).toBeOnTheScreen();
  });

  test('stays off and says why when the calendar refuses the event', async () => {
    await skipOnboarding();
    await openApp('/schedule');
    phone.beforeStep = (step) => {
      if (step === 'calendar') {
        throw new Error('The calendar is read-only');
      }
    };
    await toggle();
    expect(await screen.findByText(/could not be added/)).toBeOnTheScreen();
    expect(calendarSwitch()).not.toBeChecked();
  });
});

describe('the daily notification', () => {
  test('is held by the system once onboarding ends, even if the app is left at once', async () => {
    await openApp();
    await wait(1000);
    for (const name of ['Next', 'Next', 'Next', 'Get started']) {
      await tap(name);
    }
    act(() => setAppState('background'));
    await wait();
    screen.unmount();

    expect([...phone.notifications.values()]).toMatchObject([
      { trigger: { type: 'daily', hour: 19, minute: 0 } },
    ]);
  });

  test('opens the review from a cold start, with Today behind it, and only once', async () => {
    await twoWordsDue();
    tapNotification();
    await openApp();
    expect(await screen.findByText('2 left')).toBeOnTheScreen();
    await tap('Close');
    expect(screen).toHavePathname('/');

    screen.unmount();
    await openApp();
    expect(screen).toHavePathname('/');
  });

  test('opens the review in a running app, and the next day replaces a round left open', async () => {
    await twoWordsDue();
    await openApp('/settings');
    act(tapNotification);
    await knowCards(2);

    passDays(1);
    act(tapNotification);
    expect(await screen.findByText('2 left')).toBeOnTheScreen();
    await tap('Close');
    expect(screen).toHavePathname('/settings');
  });

  test('shows without a sound while the app is open', async () => {
    await skipOnboarding();
    await openApp();
    expect(await phone.notificationHandler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: false,
    });
  });
});

test('finishing a session refreshes the widget', async () => {
  await twoWordsDue();
  await openApp('/review');
  await wait(5000);
  expect(widgetFigures()).toEqual({ due: 2, streak: 1, mastered: 0 });

  await knowCards(2);
  await wait(5000);
  expect(widgetFigures()).toEqual({ due: 0, streak: 2, mastered: 0 });
});
