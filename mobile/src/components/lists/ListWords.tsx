import type { Word } from '@vocab/core/records';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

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

/** Reads only as far down as the learner has scrolled. */
export function ListWords({ listId, filter, search, header }: Props) {
  const view = `${filter} ${search}`;
  const [scrolled, setScrolled] = useState({ view, limit: PAGE });
  const limit = scrolled.view === view ? scrolled.limit : PAGE;
  const words = useStored(['words', listId, view, limit], () => loadListWords(listId, filter, search, limit));
  const narrowed = filter !== 'all' || search !== '';

  return (
    <LongList
      data={words.data}
      keyExtractor={keyByPlace}
      renderItem={renderWord}
      ListHeaderComponent={header}
      onEndReachedThreshold={1}
      onEndReached={() => words.data?.length === limit && setScrolled({ view, limit: limit * 2 })}
      ListEmptyComponent={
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
      }
    />
  );
}
