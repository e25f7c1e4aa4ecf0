import { counted, figure, percentage } from '@vocab/core/wording';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useListActions } from '@/hooks/use-lists';
import type { ListSummary } from '@/services/lists';

import { RenameForm } from './RenameForm';
import { SwipeRow } from './SwipeRow';

export function ListRow({ list }: { list: ListSummary }) {
  const [renaming, setRenaming] = useState(false);
  const rename = () => setRenaming(true);
  const { remove, openMenu } = useListActions(list, rename);

  if (renaming) {
    return (
      <View className="border-b border-rule p-4">
        <RenameForm list={list} onClose={() => setRenaming(false)} />
      </View>
    );
  }

  const facts = [
    counted(list.words, 'word'),
    `${percentage(list.mastered, list.words)}% mastered`,
    list.pending > 0 && `${figure(list.pending)} pending`,
    list.failed > 0 && `${figure(list.failed)} failed`,
  ];
  return (
    <SwipeRow
      actions={[
        { label: 'Rename', onPress: rename },
        { label: 'Delete', tone: 'danger', onPress: remove },
      ]}
    >
      {(swiped) => (
        <View testID="list-row" className="flex-row items-center border-b border-rule bg-page pr-1.5">
          <Tappable
            onPress={() => !swiped && router.push(`/lists/${list.id}`)}
            className="flex-1 gap-1.5 py-3.5 pl-4 pr-2"
          >
            <Txt kind="lead" className="font-serif">
              {list.name}
            </Txt>
            <Txt kind="small">{facts.filter(Boolean).join(' · ')}</Txt>
            <View aria-hidden>
              <ProgressBar name="Mastered" done={list.mastered} total={list.words} />
            </View>
          </Tappable>
          <IconButton icon="more" name={`Options for ${list.name}`} onPress={openMenu} />
        </View>
      )}
    </SwipeRow>
  );
}
