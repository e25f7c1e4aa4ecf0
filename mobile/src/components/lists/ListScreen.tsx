import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack, Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { STAGE_NAMES } from '@/components/word/StageBadge';
import { useListActions } from '@/hooks/use-lists';
import { useStored } from '@/hooks/use-stored';
import { loadList, type ListSummary } from '@/services/lists';
import type { WordFilter } from '@/services/words';

import { AddWordForm } from './AddWordForm';
import { CardProgress } from './CardProgress';
import { ListWords } from './ListWords';
import { RenameForm } from './RenameForm';

const FORMS = { add: AddWordForm, rename: RenameForm };

function ListDetail({ list }: { list: ListSummary }) {
  const [form, setForm] = useState<keyof typeof FORMS | null>(null);
  const [filter, setFilter] = useState<WordFilter>('all');
  const { openMenu } = useListActions(list, () => setForm('rename'), goBack);
  const Form = form && FORMS[form];

  const unseen = list.words - list.learning - list.mastered;
  const filters: { value: WordFilter; label: string; count: number }[] = [
    { value: 'all', label: 'All', count: list.words },
    { value: 'new', label: STAGE_NAMES.new, count: unseen },
    { value: 'learning', label: STAGE_NAMES.learning, count: list.learning },
    { value: 'mastered', label: STAGE_NAMES.mastered, count: list.mastered },
    ...(list.failed > 0 || filter === 'failed'
      ? [{ value: 'failed', label: 'Failed', count: list.failed } as const]
      : []),
  ];

  return (
    <Screen
      fixed
      header={
        <Header title={list.name}>
          <IconButton icon="plus" name="Add word" colour="link" onPress={() => setForm('add')} />
          <IconButton icon="more" name="List options" onPress={openMenu} />
        </Header>
      }
      footer={
        unseen > 0 &&
        !form && (
          <Button label="Learn new from this list" onPress={() => router.push(`/learn?list=${list.id}`)} />
        )
      }
    >
      <ListWords
        listId={list.id}
        filter={filter}
        form={Form && <Form list={list} onClose={() => setForm(null)} />}
        header={
          <View className="gap-1 px-4 pb-2">
            <Choices name="Status" options={filters} value={filter} onChange={setFilter} />
            <CardProgress list={list} />
          </View>
        }
      />
    </Screen>
  );
}

export function ListScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStored(['list', id], () => loadList(id));
  if (query.data) {
    return <ListDetail list={query.data} />;
  }
  return (
    <Screen header={<Header title="List" />}>
      <Loaded query={query}>{() => <EmptyState title="This list has been deleted" />}</Loaded>
    </Screen>
  );
}
