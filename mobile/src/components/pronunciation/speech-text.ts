import { Platform } from 'react-native';

import type { SpeechFault } from '@/device/speech/listen';

export const PLATFORM_TEXT = Platform.select({
  ios: {
    service: 'Apple’s speech service',
    denied:
      'Microphone or speech recognition access is off, so the app can’t hear you. Allow both in Settings.',
    unavailable:
      'Speech recognition is not available. Check your connection, and that Dictation is on in Settings.',
  },
  android: {
    service: 'your phone’s speech service (usually Google’s)',
    denied: 'Microphone access is off, so the app can’t hear you. Allow it in Settings.',
    unavailable: 'This phone has no speech recognition service. Install or turn on one to practise.',
  },
  default: {
    service: 'your browser’s speech service (Google’s in Chrome)',
    denied:
      'Microphone access is off, so the app can’t hear you. Allow it in your browser’s site settings, then reload the page.',
    unavailable: 'This browser can’t recognise speech. Use Chrome, Edge or Safari to practise.',
  },
});

const SILENCE = 'No word was heard. Hold the button, say the word, then let go.';

const FAULT_TEXT: Partial<Record<SpeechFault, string>> = {
  'no-speech': SILENCE,
  'speech-timeout': SILENCE,
  'not-allowed': 'The app was not allowed to listen.',
  'service-not-allowed': 'Speech recognition is switched off. Check the dictation or voice input settings.',
  'language-not-supported':
    'This recogniser has no English. Add English in the dictation or voice input settings.',
  network: 'The speech service can’t be reached. Check your connection and try again.',
  busy: 'The recogniser is busy. Wait a moment and try again.',
  interrupted: 'A call or an alarm interrupted the recording. Try again.',
  aborted: 'The recording was cancelled.',
  'audio-capture':
    'The microphone could not record. Check that it is connected and that no other app is using it.',
};

export const faultText = (fault: SpeechFault) => FAULT_TEXT[fault] ?? 'Speech recognition failed. Try again.';
