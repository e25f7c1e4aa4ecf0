import type { Phoneme } from '@vocab/core/api/fields';
import type { Attempt, Word } from '@vocab/core/records';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { Phonetic } from '@/components/word/Phonetic';
import { useIsPro } from '@/hooks/use-plan';

function Sound({ symbol, ok }: Phoneme) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${symbol}: ${ok ? 'heard' : 'missed'}`}
      className={`min-w-10 items-center gap-0.5 rounded-lg border bg-card px-2 py-1.5 ${ok ? 'border-card' : 'border-danger'}`}
    >
      <Phonetic large text={symbol} />
      <Icon name={ok ? 'check' : 'close'} colour={ok ? 'success' : 'danger'} size={14} />
    </View>
  );
}

function whyNoSounds({ card }: Word, { phonemes }: Attempt): string {
  if (!card.phonetic) {
    return 'This card has no phonetics to compare with. Edit the word to add them.';
  }
  return phonemes
    ? 'The dictionary doesn’t have the sounds of the word that was heard. Try again.'
    : 'Your score is saved, but this attempt has no feedback. Record again while you are online.';
}

export function SoundFeedback({ word, attempt }: { word: Word; attempt: Attempt }) {
  if (!useIsPro()) {
    return (
      <Button
        kind="secondary"
        label="Sound-by-sound feedback"
        detail="with Pro"
        onPress={() => router.push('/paywall')}
      />
    );
  }
  return (
    <Section title="Sound by sound">
      {attempt.phonemes?.length ? (
        <View className="flex-row flex-wrap gap-1.5">
          {attempt.phonemes.map((phoneme, index) => (
            <Sound key={index} {...phoneme} />
          ))}
        </View>
      ) : (
        <Txt kind="small">{whyNoSounds(word, attempt)}</Txt>
      )}
    </Section>
  );
}
