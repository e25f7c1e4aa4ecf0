import type { Word } from '@vocab/core/records';
import { useWindowDimensions, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { WIDEST_PAGE } from '@/styles/layout';

import { Phonetic } from './Phonetic';
import { PlayButton } from './PlayButton';

const SIZE = { usual: 34, least: 18, most: 50 };
/** Of a bold word of wide letters, such as "accommodate", as a share of the font size. */
const LETTER_WIDTH = 0.64;
const MARGINS = 64;

/** The size that the learner asked for, or less where a word would break across lines and look misspelt. */
function useFittingSize(headword: string): number {
  const { width, fontScale } = useWindowDimensions();
  const letters = Math.max(...headword.split(/[ -]/).map((part) => part.length));
  const fitting = (Math.min(width, WIDEST_PAGE) - MARGINS) / (letters * LETTER_WIDTH);
  return Math.floor(Math.max(SIZE.least, Math.min(SIZE.usual * fontScale, SIZE.most, fitting)));
}

/** The front of a card: the word and its sound, and nothing that tells its meaning. */
export function Headword({ word: { headword, card } }: { word: Word }) {
  const fontSize = useFittingSize(headword);
  return (
    <View className="items-center">
      <Txt
        kind="display"
        role="heading"
        aria-level={2}
        testID="headword"
        allowFontScaling={false}
        style={{ fontSize }}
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
