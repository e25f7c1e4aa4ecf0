import { LearnerError } from '@vocab/core/learner-error';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { freeAudioForPlayback } from './speech/listen';

const ENGINE_TIMEOUT_MS = 2000;

async function englishVoice(): Promise<Speech.Voice | undefined> {
  // A failed Android engine never answers, and nor does a browser that has no voices.
  const silence = new Promise<Speech.Voice[]>((resolve) => setTimeout(resolve, ENGINE_TIMEOUT_MS, []));
  const voices = await Promise.race([Speech.getAvailableVoicesAsync(), silence]);
  const isRemote = (voice: Speech.Voice) =>
    voice.identifier.includes('network') || ('localService' in voice && !voice.localService);
  const english = voices.filter((voice) => voice.language.startsWith('en') && !isRemote(voice));
  return english.find((voice) => /^en[-_]US/.test(voice.language)) ?? english[0];
}

export const stopSpeaking = () => Speech.stop();

export async function say(text: string): Promise<void> {
  await stopSpeaking();
  freeAudioForPlayback();
  // iOS always has an English voice, and its own choice is better than the first that it lists.
  if (Platform.OS === 'ios') {
    Speech.speak(text, { language: 'en-US' });
    return;
  }
  const voice = await englishVoice();
  if (!voice) {
    throw new LearnerError(
      'No English voice is installed. Add one in your device’s text-to-speech settings.',
    );
  }
  Speech.speak(text, { language: 'en', voice: voice.identifier });
}
