import path from 'node:path';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { now } from '@/device/clock';
import { saveSettings } from '@/services/settings';
import { useClock } from '@/state/clock';

import { launch } from './learner';

const ROUTES = path.join(__dirname, '../../src/app');

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function skipOnboarding(settings) {
  await launch();
  await saveSettings({ onboarded: true, ...settings });
}

export async function openApp(initialUrl = '/') {
  const time = Date.now();
  renderRouter(ROUTES, { initialUrl });
  // Rendering installs fresh fake timers, which start from the real time.
  jest.setSystemTime(time);
  act(() => useClock.setState(now()));
  await wait();
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait();
}
