import type { Word } from '@vocab/core/records';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type FlatList, type NativeScrollEvent } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { WordRow } from '@/components/word/WordRow';
import { useStored } from '@/hooks/use-stored';
import { useDeleteWord } from '@/hooks/use-word';
import { loadListWords, type WordFilter } from '@/services/words';

/** About a screenful, so that a search draws no more than can be seen. */
const PAGE = 10;

interface Props {
  listId: string;
  filter: WordFilter;
  search: string;
  header: ReactElement;
}

const DeletableWord = memo(function DeletableWord({ word }: { word: Word }) {
  const remove = useDeleteWord();
  return (
    <View className="px-4 pb-2.5">
      <WordRow
        word={word}
        action={<IconButton icon="trash" name={`Delete ${word.headword}`} onPress={() => remove.run(word)} />}
      />
    </View>
  );
});

// Rows hold no state, and giving a row another word is far quicker than building a new one.
const keyByPlace = (_: Word, index: number) => String(index);
const renderWord = ({ item }: { item: Word }) => <DeletableWord word={item} />;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;

/** Reads only as far down as the learner has scrolled. */
export function ListWords({ listId, filter, search, header }: Props) {
  const view = `${filter} ${search}`;
  const [scrolled, setScrolled] = useState({ view, limit: PAGE });
  if (scrolled.view !== view) {
    setScrolled({ view, limit: PAGE });
  }
  const limit = scrolled.view === view ? scrolled.limit : PAGE;
  const words = useStored(['words', listId, view, limit], () => loadListWords(listId, filter, search, limit));
  const narrowed = filter !== 'all' || search !== '';
  // While it has rows, none of the list's props depends on the search, so a keystroke draws it only once.
  const count = words.data?.length ?? 0;
  const readMore = () => setScrolled((now) => (now.limit === count ? { ...now, limit: count * 2 } : now));

  const list = useRef<FlatList<Word>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  return (
    <LongList
      // A list that has been empty can stay stuck at its first rows, so it starts afresh.
      key={String(count > 0)}
      ref={list}
      data={words.data}
      initialNumToRender={PAGE}
      keyExtractor={keyByPlace}
      renderItem={renderWord}
      ListHeaderComponent={header}
      // `onEndReached` fills a tall window, but misses an end that is reached before its rows are drawn.
      onScroll={({ nativeEvent }) => isNearEnd(nativeEvent) && readMore()}
      onEndReachedThreshold={0}
      onEndReached={readMore}
      ListEmptyComponent={
        count > 0 ? null : (
          <View className="px-4">
            <Loaded query={words}>
              {() =>
                narrowed ? (
                  <EmptyState title="No words match" text="Try another search or filter." />
                ) : (
                  <EmptyState title="No words in this list" text="Tap + to add one." />
                )
              }
            </Loaded>
          </View>
        )
      }
    />
  );
}
