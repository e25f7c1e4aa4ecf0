import type { Attempt, Word } from '@vocab/core/records';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { haptic } from '@/device/haptics';
import { listen, type Listening, type SpeechFault } from '@/device/speech/listen';
import type { SpeechRoute } from '@/device/speech/recogniser';
import { stopSpeaking } from '@/device/voice';
import { saveAttempt, scoreHeard, type ScoredSpeech } from '@/services/pronunciation';

import { useAction } from './use-action';

export const GOOD_SCORE = 90;

export type Recording =
  | { phase: 'idle' }
  | { phase: 'listening' | 'finishing'; speech: ScoredSpeech | null }
  | { phase: 'saved'; speech: Attempt }
  | { phase: 'failed'; fault: SpeechFault }
  | { phase: 'unsaved'; error: unknown };

/** One attempt at a time, from the press to the stored score. */
export function useRecording(word: Word, onFault: (fault: SpeechFault) => void) {
  const [recording, setRecording] = useState<Recording>({ phase: 'idle' });
  const listening = useRef<Listening | null>(null);
  useFocusEffect(useCallback(() => () => listening.current?.cancel(), []));

  function fail(fault: SpeechFault): void {
    setRecording({ phase: 'failed', fault });
    onFault(fault);
  }

  async function record(route: SpeechRoute): Promise<void> {
    haptic('tick');
    // Not awaited: a failed speech engine never answers, and must not hold up the microphone.
    stopSpeaking().catch(() => undefined);
    setRecording({ phase: 'listening', speech: null });
    listening.current = listen(route, (heard) =>
      setRecording((shown) => ({
        phase: shown.phase === 'listening' ? 'listening' : 'finishing',
        speech: scoreHeard(word, heard),
      })),
    );
    const outcome = await listening.current.outcome;
    if ('fault' in outcome) {
      return fail(outcome.fault);
    }
    const speech = scoreHeard(word, outcome.transcript);
    if (!speech) {
      return fail('no-speech');
    }
    setRecording({ phase: 'finishing', speech });
    setRecording({ phase: 'saved', speech: await saveAttempt(word, speech) });
    haptic(speech.score >= GOOD_SCORE ? 'success' : 'warning');
  }

  function stop(): void {
    listening.current?.stop();
    setRecording((shown) => (shown.phase === 'listening' ? { ...shown, phase: 'finishing' } : shown));
  }

  const { run: start } = useAction(record, (error) => setRecording({ phase: 'unsaved', error }));
  return { recording, start, stop };
}
