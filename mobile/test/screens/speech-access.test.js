import { act, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { DENIED, GRANTED } from '../fakes/phone';
import { recogniser, resetRecogniser } from '../fakes/speech-recognition';
import { tap, wait } from '../support/app';
import { END, fault, hold, openPractice, record, recordButton, speak } from '../support/speaker';

const UNASKED = { granted: false, canAskAgain: true };
const testOn = (platform) => (Platform.OS === platform ? test : () => undefined);

beforeEach(resetRecogniser);
afterEach(() => jest.restoreAllMocks());

async function expectNoRecording() {
  const before = [...recogniser.calls];
  expect(recordButton()).toBeDisabled();
  await hold();
  expect(recogniser.calls).toEqual(before);
}

test('a refused microphone is explained, and the control is off until Settings allows it', async () => {
  Object.assign(recogniser, { microphone: UNASKED, answer: DENIED });
  await openPractice('apple');
  await expectNoRecording();
  await tap('Allow microphone');
  expect(await screen.findByText(/access is off/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  await expectNoRecording();

  recogniser.microphone = GRANTED;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([name, listener]) => name === 'change' && listener('active'),
    ),
  );
  await wait();
  expect(recordButton()).toBeEnabled();
});

test('recognition on the device needs only the microphone', async () => {
  recogniser.speech = DENIED;
  await openPractice('apple');
  await speak('apple');
  expect(recogniser.options).toMatchObject({ requiresOnDeviceRecognition: true, lang: 'en-US' });
  expect(screen.getByText(/recognised on this phone/)).toBeOnTheScreen();
});

test('no recording can reach the speech service without consent, which can be withdrawn', async () => {
  Object.assign(recogniser, { supportsOnDevice: false, microphone: UNASKED, speech: UNASKED });
  await openPractice('apple');
  expect(screen.getByText(/recordings may be sent to/)).toBeOnTheScreen();
  await expectNoRecording();

  await tap('Allow speech service');
  await speak('apple');
  expect(await screen.findByText(/^100 out of 100/)).toBeOnTheScreen();

  await tap('Stop using the speech service');
  await expectNoRecording();
});

test('when the device’s own recogniser fails, the service is offered and not assumed', async () => {
  await openPractice('apple');
  await record([fault('language-not-supported'), END], []);
  await expectNoRecording();
  await tap('Allow speech service');
  await speak('apple');
  expect(recogniser.options.requiresOnDeviceRecognition).toBe(false);
});

test('a phone without a recogniser says so', async () => {
  Object.assign(recogniser, { available: false, supportsOnDevice: false });
  await openPractice('apple');
  expect(screen.getByText(/is not available|has no speech recognition/)).toBeOnTheScreen();
  await expectNoRecording();
});

testOn('ios')('an iPhone in another language asks for consent, and still prefers the device', async () => {
  jest.spyOn(require('expo-localization'), 'getLocales').mockReturnValue([{ languageTag: 'de-DE' }]);
  await openPractice('apple');
  await expectNoRecording();
  await tap('Allow speech service');
  await speak('apple');
  expect(recogniser.options.requiresOnDeviceRecognition).toBe(true);
});

testOn('android')('downloading English makes consent needless', async () => {
  recogniser.englishInstalled = false;
  await openPractice('apple');
  await expectNoRecording();
  await tap(/^Download English/);
  await speak('apple');
  expect(recogniser.options.requiresOnDeviceRecognition).toBe(true);
});
