import type { Word } from '@vocab/core/records';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type FlatList, type NativeScrollEvent } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { LongList } from '@/components/ui/LongList';
import { WordRow } from '@/components/word/WordRow';
import { useDeleteWord } from '@/hooks/use-word';

interface Props {
  /** The search and filter that found the words. A new one starts from the top. */
  view?: string;
  words?: Word[];
  header: ReactElement;
  empty: ReactElement | null;
  onNearEnd(): void;
}

const DeletableWord = memo(function DeletableWord({
  word,
  onDelete,
}: {
  word: Word;
  onDelete(word: Word): void;
}) {
  return (
    <View className="px-4 pb-2.5">
      <WordRow
        word={word}
        action={<IconButton icon="trash" name={`Delete ${word.headword}`} onPress={() => onDelete(word)} />}
      />
    </View>
  );
});

// Rows hold no state, and giving a row another word is far quicker than building a new one.
const keyByPlace = (_: Word, index: number) => String(index);

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;

export const WordRows = memo(function WordRows({ view, words, header, empty, onNearEnd }: Props) {
  const { run: remove } = useDeleteWord();
  const renderWord = useCallback(
    ({ item }: { item: Word }) => <DeletableWord word={item} onDelete={remove} />,
    [remove],
  );

  const list = useRef<FlatList<Word>>(null);
  const hasScrolled = useRef(false);
  useLayoutEffect(() => {
    // Even a scroll that goes nowhere makes a browser lay out the page.
    if (hasScrolled.current) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [view]);

  return (
    <LongList
      // A list that has been empty can stay stuck at its first rows, so it starts afresh.
      key={String(empty === null)}
      ref={list}
      data={words}
      keyExtractor={keyByPlace}
      renderItem={renderWord}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      // `onEndReached` fills a tall window, but misses an end that is reached before its rows are drawn.
      onScroll={({ nativeEvent }) => {
        hasScrolled.current = nativeEvent.contentOffset.y > 0;
        if (isNearEnd(nativeEvent)) {
          onNearEnd();
        }
      }}
      onEndReachedThreshold={0}
      onEndReached={onNearEnd}
    />
  );
});
