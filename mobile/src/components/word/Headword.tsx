import type { Word } from '@vocab/core/records';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';

import { Phonetic } from './Phonetic';
import { PlayButton } from './PlayButton';

const LONGEST_AT_FULL_SIZE = 13;

/** The front of a card: the word and its sound, and nothing that tells its meaning. */
export function Headword({ word: { headword, card } }: { word: Word }) {
  return (
    <View className="items-center">
      <Txt
        kind={headword.length > LONGEST_AT_FULL_SIZE ? 'figure' : 'display'}
        role="heading"
        aria-level={2}
        testID="headword"
        maxFontSizeMultiplier={1.5}
        className="max-w-full text-center"
      >
        {headword}
      </Txt>
      <View className="max-w-full flex-row items-center gap-1">
        <Phonetic large text={card.phonetic} />
        <PlayButton headword={headword} />
      </View>
    </View>
  );
}
