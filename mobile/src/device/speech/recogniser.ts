// Which recogniser this device has, and what it needs before it can listen.
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { NO_PERMISSION_NEEDED, permissionGate, type PermissionGate } from '../permission';

export const LANGUAGE = 'en-US';
const ANSWER_TIMEOUT_MS = 2000;

/** Where speech becomes text. With `either`, the device is asked to do it and may silently use the service. */
export type SpeechRoute = 'device' | 'either' | 'service';

export interface Recogniser {
  /** Null where speech can't be recognised at all. */
  route: SpeechRoute | null;
  canDownloadEnglish: boolean;
}

async function androidLanguages() {
  const none = { locales: [], installedLocales: [] };
  const silence = new Promise<typeof none>((resolve) => setTimeout(resolve, ANSWER_TIMEOUT_MS, none));
  return Promise.race([Recognition.getSupportedLocales({}).catch(() => none), silence]);
}

export async function findRecogniser(): Promise<Recogniser> {
  const fallback = Recognition.isRecognitionAvailable() ? 'service' : null;
  if (Platform.OS === 'android') {
    // Both lists are empty before Android 13, where staying on the device is only a preference.
    const languages: Record<'locales' | 'installedLocales', string[]> = await androidLanguages();
    return languages.installedLocales.includes(LANGUAGE)
      ? { route: 'device', canDownloadEnglish: false }
      : { route: fallback, canDownloadEnglish: languages.locales.includes(LANGUAGE) };
  }
  if (Platform.OS === 'ios' && fallback) {
    // iOS reports on-device support for the phone's own language only.
    const certain = getLocales()[0].languageTag === LANGUAGE && Recognition.supportsOnDeviceRecognition();
    return { route: certain ? 'device' : 'either', canDownloadEnglish: false };
  }
  return { route: fallback, canDownloadEnglish: false };
}

/** Settles when the download has finished, or when Android has taken it over. */
export async function downloadEnglish(): Promise<void> {
  await Recognition.androidTriggerOfflineModelDownload({ locale: LANGUAGE });
}

const microphone = permissionGate(
  () => Recognition.getMicrophonePermissionsAsync(),
  () => Recognition.requestMicrophonePermissionsAsync(),
);
const microphoneAndSpeech = permissionGate(
  () => Recognition.getPermissionsAsync(),
  () => Recognition.requestPermissionsAsync(),
);

export function permissionFor(route: SpeechRoute): PermissionGate {
  // A browser asks when recording starts, and reports a refusal as an error.
  if (Platform.OS === 'web') {
    return NO_PERMISSION_NEEDED;
  }
  return route === 'device' ? microphone : microphoneAndSpeech;
}
