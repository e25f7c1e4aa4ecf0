import type { Word } from '@vocab/core/records';
import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { Headword } from '@/components/word/Headword';
import { useRecogniser } from '@/hooks/use-recogniser';
import { useRecording } from '@/hooks/use-recording';
import { useWord } from '@/hooks/use-word';

import { RecentAttempts } from './RecentAttempts';
import { RecordButton } from './RecordButton';
import { ScorePanel } from './ScorePanel';
import { SoundFeedback } from './SoundFeedback';
import { SpeechObstacle, SpeechPrivacy } from './SpeechAccess';

const header = <Header title="Pronunciation" />;

function Practice({ word }: { word: Word }) {
  const recogniser = useRecogniser();
  const { recording, start, stop } = useRecording(word, recogniser.noteFault);
  const { route, obstacle } = recogniser;
  const footer = (
    <RecordButton
      listening={recording.phase === 'listening'}
      disabled={obstacle !== null}
      onStart={() => route && start(route)}
      onStop={stop}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Headword word={word} />
      {obstacle === null ? <ScorePanel recording={recording} /> : <SpeechObstacle recogniser={recogniser} />}
      {recording.phase === 'saved' && <SoundFeedback word={word} attempt={recording.speech} />}
      <Txt kind="caption">
        The score comes from the transcript: it shows whether you were understood, and doesn’t judge your
        accent or stress.
      </Txt>
      <RecentAttempts wordId={word.id} />
      <SpeechPrivacy recogniser={recogniser} />
    </Screen>
  );
}

export function PronunciationScreen() {
  const query = useWord(useLocalSearchParams<{ id: string }>().id);
  if (query.data) {
    return <Practice key={query.data.id} word={query.data} />;
  }
  return (
    <Screen header={header}>
      <Loaded query={query}>{() => <EmptyState title="This word has been deleted" />}</Loaded>
    </Screen>
  );
}
