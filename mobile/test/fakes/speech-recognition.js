// The native recogniser. It sends no event by itself: a test replays those that the platform would.
import { Platform } from 'react-native';

import { GRANTED } from './phone';

const listeners = new Set();

export const recogniser = {};

export function resetRecogniser() {
  listeners.clear();
  Object.assign(recogniser, {
    available: true,
    supportsOnDevice: true,
    englishInstalled: true,
    microphone: GRANTED,
    speech: GRANTED,
    /** What the learner answers when the system asks. */
    answer: GRANTED,
    calls: [],
    options: null,
  });
}
resetRecogniser();

export function emit(name, event = null) {
  [...listeners].filter((entry) => entry.name === name).forEach(({ listener }) => listener(event));
}

const both = () =>
  Platform.OS === 'ios' && recogniser.microphone.granted ? recogniser.speech : recogniser.microphone;

export const ExpoSpeechRecognitionModule = {
  addListener(name, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  start(options) {
    recogniser.calls.push('start');
    recogniser.options = options;
  },
  stop: () => recogniser.calls.push('stop'),
  abort() {
    recogniser.calls.push('abort');
    emit('error', { error: 'aborted' });
    emit('end');
  },
  setCategoryIOS: ({ category, mode }) => recogniser.calls.push(`${category}, ${mode}`),
  isRecognitionAvailable: () => recogniser.available,
  supportsOnDeviceRecognition: () => recogniser.supportsOnDevice,
  async getSupportedLocales() {
    const locales = recogniser.supportsOnDevice ? ['en-US'] : [];
    return { locales, installedLocales: recogniser.englishInstalled ? locales : [] };
  },
  async androidTriggerOfflineModelDownload() {
    recogniser.englishInstalled = true;
    return { status: 'download_success' };
  },
  getMicrophonePermissionsAsync: async () => recogniser.microphone,
  requestMicrophonePermissionsAsync: async () => (recogniser.microphone = recogniser.answer),
  getPermissionsAsync: async () => both(),
  requestPermissionsAsync: async () => (recogniser.microphone = recogniser.speech = recogniser.answer),
};
