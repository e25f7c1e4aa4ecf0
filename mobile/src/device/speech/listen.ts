// Turns the recogniser's events, which differ by platform and may never end, into one outcome.
import {
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { LANGUAGE, type SpeechRoute } from './recogniser';

export type SpeechFault = ExpoSpeechRecognitionErrorCode;
type SpeechOutcome = { transcript: string } | { fault: SpeechFault };

export interface Listening {
  outcome: Promise<SpeechOutcome>;
  /** Ends the recording and waits for its result. */
  stop(): void;
  /** Ends the recording and drops what was heard. */
  cancel(): void;
}

const LONGEST_RECORDING_MS = 15_000;
const RESULT_TIMEOUT_MS = 4000;
/** These can come in place of the final result, after words were heard. */
const LATE_FAULTS: SpeechFault[] = ['client', 'no-speech', 'speech-timeout'];

// The headword is not given as a hint, and there is one alternative: either would flatter the score.
const OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: LANGUAGE,
  interimResults: true,
  continuous: false,
  maxAlternatives: 1,
  iosTaskHint: 'confirmation',
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search', EXTRA_MASK_OFFENSIVE_WORDS: false },
};

let active: Listening | null = null;

/** From iOS 18, results go on after a final one. They continue it, or say it again. */
function continued(settled: string, next: string): string {
  return next.toLowerCase().startsWith(settled.toLowerCase()) ? next : `${settled} ${next}`;
}

export function listen(route: SpeechRoute, onHeard: (transcript: string) => void): Listening {
  let [settled, heard] = ['', ''];
  let [started, stopWanted, over] = [false, false, false];
  let settle: (outcome: SpeechOutcome) => void;
  let timer = setTimeout(stop, LONGEST_RECORDING_MS);

  function finish(fault: SpeechFault): void {
    if (over) {
      return;
    }
    over = true;
    active = null;
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
    settle(heard !== '' && LATE_FAULTS.includes(fault) ? { transcript: heard } : { fault });
  }

  function abort(fault: SpeechFault): void {
    if (!over) {
      finish(fault);
      Recognition.abort();
    }
  }

  function stop(): void {
    if (over || stopWanted) {
      return;
    }
    stopWanted = true;
    clearTimeout(timer);
    timer = setTimeout(abort, RESULT_TIMEOUT_MS, 'client');
    if (started) {
      Recognition.stop();
    }
  }

  // Starting is asynchronous, and a stop that overtakes it would leave the microphone on.
  function onStart(): void {
    started = true;
    if (stopWanted && !over) {
      Recognition.stop();
    }
  }

  function onResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent): void {
    const text = results[0]?.transcript.trim();
    // In a browser, a removed listener still hears the recording that it was added for.
    if (over || !text) {
      return;
    }
    heard = continued(settled, text);
    settled = isFinal ? heard : settled;
    onHeard(heard);
  }

  const subscriptions = [
    Recognition.addListener('start', onStart),
    Recognition.addListener('result', onResult),
    // iOS sends no `end` after an error in setting up.
    Recognition.addListener('error', ({ error }) => finish(error)),
    Recognition.addListener('end', () => finish('no-speech')),
  ];
  const outcome = new Promise<SpeechOutcome>((resolve) => (settle = resolve));
  const listening = { outcome, stop, cancel: () => abort('aborted') };
  active = listening;
  try {
    Recognition.start({ ...OPTIONS, requiresOnDeviceRecognition: route !== 'service' });
  } catch {
    finish('unknown');
  }
  return listening;
}

export function freeAudioForPlayback(): void {
  active?.cancel();
  // Recording leaves iOS in a mode that plays quietly, and its default mode obeys the silent switch.
  if (Platform.OS === 'ios') {
    Recognition.setCategoryIOS({ category: 'playback', categoryOptions: ['mixWithOthers'], mode: 'default' });
  }
}
