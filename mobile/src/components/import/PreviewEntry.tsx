import type { PreviewRow } from '@vocab/core/import-preview';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, TextButton } from '@/components/ui/Button';
import { EXACT_TYPING } from '@/components/ui/Field';
import { InlineForm } from '@/components/ui/InlineForm';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';

const FLAGS = {
  word: null,
  duplicate: 'Duplicate',
  invalid: 'Invalid',
  skipped: 'Skipped',
  later: 'Next import',
};

interface Props {
  row: PreviewRow;
  otherList?: string;
  onEdit(text: string | null): void;
}

export function PreviewEntry({ row, otherList, onEdit }: Props) {
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);

  async function save(text: string): Promise<void> {
    onEdit(text);
    close();
  }

  if (editing) {
    return (
      <View className="border-b border-rule px-4 py-2">
        <InlineForm
          {...EXACT_TYPING}
          label={`Entry on line ${row.line}`}
          initial={row.text}
          action="Save"
          onSubmit={save}
          onCancel={close}
        />
      </View>
    );
  }

  const flag = FLAGS[row.kind];
  return (
    <View testID="preview-row" className="flex-row items-center border-b border-rule pr-1.5">
      <Tappable
        accessibilityHint="Edits this entry"
        onPress={() => setEditing(true)}
        className="flex-1 justify-center gap-0.5 py-2 pl-4"
      >
        <Txt kind="button" tone={flag ? 'support' : 'heading'} numberOfLines={2}>
          {row.text}
        </Txt>
        {!!row.note && (
          <Txt kind="small" numberOfLines={1}>
            {row.note}
          </Txt>
        )}
        {flag && (
          <Txt
            kind="caption"
            tone={row.kind === 'invalid' ? 'danger' : 'warning'}
          >{`${flag}, line ${row.line}. ${row.reason ?? ''}`}</Txt>
        )}
        {!flag && otherList !== undefined && (
          <Txt kind="caption" numberOfLines={1}>{`Also in “${otherList}”`}</Txt>
        )}
      </Tappable>
      {row.fix !== null && (
        <View className="max-w-40">
          <TextButton
            label={row.fix === row.text ? 'Put back' : `Use “${row.fix}”`}
            onPress={() => onEdit(row.fix)}
          />
        </View>
      )}
      {row.kind !== 'skipped' && (
        <IconButton icon="close" name={`Drop ${row.text}`} onPress={() => onEdit(null)} />
      )}
    </View>
  );
}
