// Only native modules and the network are faked. Everything in src runs as it ships.
import axios from 'axios';
import { NativeModules } from 'react-native';

import { DEFAULT_SETTINGS, useSettings } from '@/state/settings';
import { closeDatabase } from '@/storage/database';

import { discardPhone, phone as mockPhone, newPhone, stopFailing } from '../fakes/phone';
import { adapter, resetServer } from '../fakes/server';
import { androidWidget, extensionStorage } from '../fakes/widgets';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: mockPhone.zone, calendar: mockPhone.calendarSystem }],
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: async (kind) => mockPhone.vibrations.push(kind),
  selectionAsync: async () => mockPhone.vibrations.push('selection'),
}));
jest.mock('expo-calendar/build/ExpoCalendar', () => require('../fakes/calendar').nativeCalendar);
jest.mock('expo-notifications', () => require('../fakes/notifications'));
jest.mock('expo-secure-store', () => require('../fakes/secure-store'));
jest.mock('expo-speech-recognition', () => require('../fakes/speech-recognition'));
jest.mock('expo-file-system', () => require('../fakes/documents'));
jest.mock('expo-document-picker', () => require('../fakes/file-system'));
jest.mock('expo-sharing', () => require('../fakes/file-system'));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => mockPhone.camera,
  requestCameraPermissionsAsync: async () => mockPhone.camera,
  getPendingResultAsync: async () => null,
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path, { queryParams } = {}) => `vocab://${path}?${new URLSearchParams(queryParams)}`,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// Seeing Node's Buffer, the decoder would trust Expo's UTF-8-only TextDecoder. A phone has no Buffer.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});

axios.defaults.adapter = adapter;
globalThis.expo.modules.ExtensionStorage = extensionStorage;
NativeModules.AndroidWidget = androidWidget;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2025-06-02T12:00Z') });
  jest.clearAllMocks();
  newPhone();
  resetServer();
  useSettings.setState(DEFAULT_SETTINGS, true);
});

// Timers stay fake to the end: handing a fake handle to the real clearImmediate would hang Node.
afterEach(async () => {
  stopFailing();
  await closeDatabase();
  discardPhone();
});
