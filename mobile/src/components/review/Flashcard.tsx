import type { Word } from '@vocab/core/records';
import { View } from 'react-native';

import { Page } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { CardBack } from '@/components/word/CardBack';
import { CardNotice } from '@/components/word/CardNotice';
import { Headword } from '@/components/word/Headword';
import { Steps } from '@/components/word/Steps';
import { useWord } from '@/hooks/use-word';

import { MasteredBadge } from './MasteredBadge';

interface Props {
  dealt: Word;
  revealed: boolean;
  /** The word that the last answer mastered. */
  justMastered?: string;
}

export function Flashcard({ dealt, revealed, justMastered }: Props) {
  // The card may have been written or edited since the round began.
  const stored = useWord(dealt.id).data;
  const word = stored?.id === dealt.id ? stored : dealt;
  return (
    <Page>
      <Steps progress={dealt} />
      {!revealed && justMastered !== undefined && <MasteredBadge headword={justMastered} />}
      <View className={revealed ? 'pt-2' : 'grow justify-center gap-4 rounded-card bg-card p-4'}>
        <Headword word={word} />
        {!revealed && (
          <Txt tone="support" className="text-center">
            {dealt.stage === 'new'
              ? 'A new word. Do you know what it means?'
              : 'Do you remember what it means?'}
          </Txt>
        )}
      </View>
      {revealed && word.card.definitions.length === 0 && <CardNotice word={word} />}
      {revealed && <CardBack word={word} />}
    </Page>
  );
}
