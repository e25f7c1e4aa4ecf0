import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Txt, type Tone } from '@/components/ui/Txt';
import { messageOf } from '@/hooks/notices';
import { GOOD_SCORE, type Recording } from '@/hooks/use-recording';

import { faultText } from './speech-text';

const CLOSE_SCORE = 60;

export function gradeOf(score: number): { tone: Tone; verdict: string } {
  if (score >= GOOD_SCORE) {
    return { tone: 'success', verdict: 'Well said.' };
  }
  return score >= CLOSE_SCORE
    ? { tone: 'warning', verdict: 'Close. Listen and try again.' }
    : { tone: 'danger', verdict: 'Not yet. Listen and try again.' };
}

/** Empty until an attempt is over, so that a screen reader keeps quiet while the microphone is on. */
function outcomeText(recording: Recording): string {
  switch (recording.phase) {
    case 'saved':
      return `${recording.speech.score} out of 100. ${gradeOf(recording.speech.score).verdict}`;
    case 'failed':
      return faultText(recording.fault);
    case 'unsaved':
      return messageOf(recording.error);
    default:
      return '';
  }
}

const PROMPTS: Partial<Record<Recording['phase'], string>> = {
  idle: 'Hold the button and say the word. Or tap it to start, and again to stop.',
  listening: 'Listening…',
  finishing: 'One moment…',
};

export function ScorePanel({ recording }: { recording: Recording }) {
  const outcome = outcomeText(recording);
  // iOS has no live regions.
  useEffect(() => {
    if (outcome !== '' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(outcome);
    }
  }, [outcome]);

  if (recording.phase === 'failed' || recording.phase === 'unsaved') {
    return <Notice problem text={outcome} />;
  }
  const speech = recording.phase === 'idle' ? null : recording.speech;
  return (
    <Panel className="items-center">
      <Txt
        kind="display"
        tone={speech ? gradeOf(speech.score).tone : 'caption'}
        testID="speech-score"
        maxFontSizeMultiplier={1.5}
      >
        {speech?.score ?? '–'}
      </Txt>
      {speech && (
        <Txt kind="meaning" testID="transcript" className="max-w-full text-center">
          {`“${speech.transcript}”`}
        </Txt>
      )}
      {outcome === '' && (
        <Txt kind="small" className="text-center">
          {PROMPTS[recording.phase]}
        </Txt>
      )}
      <Txt kind="small" role="status" aria-live="polite" className="text-center">
        {outcome}
      </Txt>
    </Panel>
  );
}
