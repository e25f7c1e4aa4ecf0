import type { Word } from '@vocab/core/records';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { showFailure } from '@/hooks/notices';
import { editWord, retryCards } from '@/services/words';

/** One-tap ways out for a word whose card failed. */
export function CardFixes({ word }: { word: Word }) {
  if (word.enrichStatus !== 'failed') {
    return null;
  }
  return (
    <View className="flex-row flex-wrap">
      {word.failure?.suggestions.map((headword) => (
        <TextButton
          key={headword}
          label={`Use “${headword}”`}
          onPress={() => editWord(word.id, { headword }).catch(showFailure)}
        />
      ))}
      <TextButton
        label="Retry"
        name={`Retry ${word.headword}`}
        onPress={() => retryCards({ wordId: word.id }).catch(showFailure)}
      />
    </View>
  );
}
