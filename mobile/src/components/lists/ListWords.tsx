import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { EXACT_TYPING, Field } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { SCREENFUL } from '@/components/ui/LongList';
import { useStored } from '@/hooks/use-stored';
import { loadListWords, type WordFilter } from '@/services/words';

import { WordRows } from './WordRows';

interface Props {
  listId: string;
  filter: WordFilter;
  /** Stands in place of the search field. */
  form: ReactNode;
  header: ReactElement;
}

/** Reads only as far down as the learner has scrolled. */
export function ListWords({ listId, filter, form, header }: Props) {
  const [typed, setTyped] = useState('');
  const search = form ? '' : typed;
  const view = `${filter} ${search}`;
  const [scrolled, setScrolled] = useState<{ view: string; limit: number } | null>(null);
  if (scrolled && scrolled.view !== view) {
    setScrolled(null);
  }
  const limit = scrolled?.view === view ? scrolled.limit : SCREENFUL;
  const found = useStored(['words', listId, view, limit], async () => ({
    view,
    limit,
    words: await loadListWords(listId, filter, search, limit),
  }));
  const page = found.data;
  const readMore = useCallback(() => {
    if (page && page.words.length === page.limit) {
      setScrolled({ view: page.view, limit: page.limit * 2 });
    }
  }, [page]);

  const narrowed = filter !== 'all' || search !== '';
  const empty = page?.words.length ? null : (
    <View className="px-4">
      <Loaded query={found}>
        {() =>
          narrowed ? (
            <EmptyState title="No words match" text="Try another search or filter." />
          ) : (
            <EmptyState title="No words in this list" text="Tap + to add one." />
          )
        }
      </Loaded>
    </View>
  );

  return (
    <>
      <View className="gap-1.5 px-4 pb-1 pt-3">
        {form || (
          <Field
            {...EXACT_TYPING}
            bare
            clearable
            label="Search"
            placeholder="Search this list"
            value={typed}
            onChangeText={setTyped}
          />
        )}
      </View>
      {/* While there are rows, none of these props depends on what is typed, so a keystroke draws them only once. */}
      <WordRows view={page?.view} words={page?.words} header={header} empty={empty} onNearEnd={readMore} />
    </>
  );
}
