import type { Word } from '@vocab/core/records';
import { mastersWord } from '@vocab/core/round';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, TextButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Waiting } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { HAS_KEYBOARD } from '@/device/keys';
import { useKeys } from '@/hooks/use-keys';
import { useRound, type Round } from '@/hooks/use-round';
import type { RoundSource } from '@/services/review';

import { AnswerButtons } from './AnswerButtons';
import { Flashcard } from './Flashcard';
import { RoundEnd } from './RoundEnd';

const TITLES = { due: 'Review', new: 'Learn new', practice: 'Practice' };

function CardInPlay({ header, word, round }: { header: ReactNode; word: Word; round: Round }) {
  const [miss, know] = [() => round.answer(false), () => round.answer(true)];
  useKeys({ ' ': round.reveal, 1: miss, ArrowLeft: miss, 2: know, ArrowRight: know, z: round.undo });
  const last = round.history.at(-1)?.answer;

  const footer = (
    <>
      {round.revealed ? (
        <AnswerButtons word={word} onAnswer={round.answer} />
      ) : (
        <Button label="Show answer" detail="once you have tried to recall it" onPress={round.reveal} />
      )}
      {HAS_KEYBOARD && (
        <Txt kind="caption" className="text-center">
          Keys: space shows, 1 no, 2 yes, Z takes back
        </Txt>
      )}
    </>
  );
  return (
    <Screen fixed header={header} footer={footer}>
      <Flashcard
        dealt={word}
        revealed={round.revealed}
        justMastered={last && mastersWord(last) ? last.after.headword : undefined}
      />
    </Screen>
  );
}

function RoundScreen({ source }: { source: RoundSource }) {
  const round = useRound(source);
  const word = round.queue?.[0];
  const header = (
    <Header title={TITLES[source.kind]} leave="close">
      {word && <Txt kind="small" testID="cards-left" className="px-1">{`${round.queue?.length} left`}</Txt>}
      <TextButton label="Undo" disabled={round.history.length === 0} onPress={round.undo} />
    </Header>
  );

  if (!round.queue) {
    return (
      <Screen header={header}>
        <Waiting failed={round.loadFailed} onRetry={round.retryLoad} />
      </Screen>
    );
  }
  return word ? (
    <CardInPlay header={header} word={word} round={round} />
  ) : (
    <RoundEnd header={header} source={source} round={round} />
  );
}

export function ReviewScreen() {
  const { word } = useLocalSearchParams<{ word?: string }>();
  return <RoundScreen key={word} source={word ? { kind: 'practice', wordId: word } : { kind: 'due' }} />;
}

export function LearnScreen() {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <RoundScreen key={list} source={{ kind: 'new', listId: list }} />;
}
