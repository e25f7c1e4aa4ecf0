import type { RowKind } from '@vocab/core/import-preview';
import type { ParsedList } from '@vocab/core/import/types';
import { MAX_IMPORT_WORDS } from '@vocab/core/limits';
import { counted } from '@vocab/core/wording';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Header } from '@/components/ui/Header';
import { LongList } from '@/components/ui/LongList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { useAction } from '@/hooks/use-action';
import { useImportPreview } from '@/hooks/use-import-preview';
import { useListName } from '@/hooks/use-list-name';
import { confirmImport } from '@/services/import';
import type { ListSummary } from '@/services/lists';
import type { ImportDraft } from '@/state/settings';

import { Destination } from './Destination';
import { PreviewEntry } from './PreviewEntry';

const KINDS: { value: RowKind; label: string }[] = [
  { value: 'word', label: 'Ready' },
  { value: 'duplicate', label: 'Duplicates' },
  { value: 'invalid', label: 'Invalid' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'later', label: 'Next import' },
];

interface Props {
  draft: ImportDraft;
  firstReading: ParsedList;
  onRename(name: string): void;
  /** Called before the import is stored, which replaces the draft. */
  onConfirming(): void;
  onBack(): void;
}

export function Preview({ draft, firstReading, onRename, onConfirming, onBack }: Props) {
  const [newListId] = useState(newId);
  const [existing, setExisting] = useState<ListSummary | null>(null);
  const [shown, setShown] = useState<RowKind | 'all'>('all');
  const listId = existing?.id ?? newListId;
  const { parsed, rows, otherListOf, edit, readAs } = useImportPreview(draft.text, firstReading, listId);
  const { lists, name, suggested, error } = useListName(draft.name, parsed.title);

  const ofKind = (kind: RowKind) => rows.filter((row) => row.kind === kind);
  const [words, later] = [ofKind('word'), ofKind('later')];
  const kinds = KINDS.map((kind) => ({ ...kind, count: ofKind(kind.value).length }));

  const confirm = useAction(async () => {
    onConfirming();
    await confirmImport({ listId, name, source: draft.source, entries: [...words, ...later] });
    haptic('success');
    router.replace(`/lists/${listId}`);
  });

  const summary = (
    <View className="gap-2 border-b border-rule px-4 pb-1 pt-4">
      <Destination
        lists={lists}
        chosen={existing}
        name={draft.name}
        suggestedName={suggested}
        nameError={error}
        onChoose={setExisting}
        onRename={onRename}
      />
      {parsed.readings.length > 0 && (
        <Notice text={parsed.question ?? 'This list can be read in more than one way.'}>
          <Choices
            name="How to read the list"
            options={parsed.readings.map(({ id, label }) => ({ value: id, label }))}
            value={parsed.reading}
            onChange={readAs}
          />
        </Notice>
      )}
      {later.length > 0 && (
        <Notice
          text={`An import holds ${MAX_IMPORT_WORDS} words. The other ${counted(later.length, 'word')} will be waiting in your next import.`}
        />
      )}
      {words.length === 0 && (
        <Notice
          problem
          text="There is nothing new to import. Tap an entry to fix it, or go back and change the text."
        />
      )}
      <Choices<RowKind | 'all'>
        name="Show"
        options={[
          { value: 'all', label: 'All', count: rows.length },
          ...kinds.filter(({ value, count }) => count > 0 || value === shown),
        ]}
        value={shown}
        onChange={setShown}
      />
    </View>
  );

  return (
    <Screen
      fixed
      header={<Header title="Check your list" onLeave={onBack} />}
      footer={
        <Button
          label={`Confirm ${counted(words.length, 'word')}`}
          busy={confirm.busy}
          disabled={words.length === 0 || (!existing && !!error)}
          onPress={confirm.run}
        />
      }
    >
      <LongList
        data={shown === 'all' ? rows : ofKind(shown)}
        keyExtractor={(row) => `${parsed.reading} ${row.index}`}
        ListHeaderComponent={summary}
        renderItem={({ item }) => (
          <PreviewEntry
            row={item}
            otherList={otherListOf(item.text)}
            onEdit={(text) => edit(item.index, text)}
          />
        )}
      />
    </Screen>
  );
}
