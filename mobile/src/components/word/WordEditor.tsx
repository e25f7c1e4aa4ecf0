import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { EDITABLE_FIELDS, type EditableField } from '@vocab/core/card';
import { fieldFault, fieldText, fieldValue } from '@vocab/core/card-form';
import { HEADWORD_FAULT_TEXT, headwordFault, normaliseHeadword } from '@vocab/core/headword';
import { MAX_NOTE_LENGTH } from '@vocab/core/limits';
import type { Word } from '@vocab/core/records';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EXACT_TYPING, Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/use-action';
import { useSheet } from '@/hooks/use-sheet';
import { editWord } from '@/services/words';

const LONG = { multiline: true, className: 'min-h-24' };

const FIELDS: Record<EditableField, { label: string; hint?: string }> = {
  phonetic: { label: 'Phonetics', ...EXACT_TYPING },
  definitions: { label: 'Definitions', hint: 'One to a line, such as “(verb) to grow well”.', ...LONG },
  examples: { label: 'Examples', hint: 'One to a line, in the order of the definitions.', ...LONG },
  roots: { label: 'Roots', ...LONG },
  mnemonic: { label: 'Mnemonic', ...LONG },
  synonyms: { label: 'Synonyms', hint: 'Separated by commas.', ...EXACT_TYPING },
  antonyms: { label: 'Antonyms', hint: 'Separated by commas.', ...EXACT_TYPING },
};

export function WordEditor({ word, onClose }: { word: Word; onClose(): void }) {
  // Only touched fields are held, so the others follow a card that arrives meanwhile.
  const [typed, setTyped] = useState<Partial<Record<EditableField | 'headword' | 'note', string>>>({});
  const type = (field: keyof typeof typed) => (text: string) =>
    setTyped((before) => ({ ...before, [field]: text }));
  const touched = Object.keys(typed).length > 0;
  const ask = useSheet();
  const navigation = useNavigation();

  async function leave(then: () => void): Promise<void> {
    if (
      !touched ||
      (await ask({ title: 'Discard your changes?', options: ['Discard'], destructive: 'Discard' }))
    ) {
      then();
    }
  }
  usePreventRemove(touched, ({ data }) => void leave(() => navigation.dispatch(data.action)));

  const save = useAction(async () => {
    const card = Object.fromEntries(
      EDITABLE_FIELDS.flatMap((field) =>
        typed[field] === undefined ? [] : [[field, fieldValue(field, typed[field])]],
      ),
    );
    await editWord(word.id, {
      card,
      headword: typed.headword,
      note: typed.note === undefined ? undefined : typed.note.trim() || null,
    });
    onClose();
  });

  const headword = typed.headword ?? word.headword;
  const fault = headwordFault(normaliseHeadword(headword));
  const errorIn = (field: EditableField) => fieldFault(field, typed[field] ?? '');

  return (
    <Screen
      header={<Header title="Edit word" leave="close" onLeave={() => leave(onClose)} />}
      footer={
        <Button
          label="Save"
          busy={save.busy}
          disabled={!!fault || EDITABLE_FIELDS.some(errorIn)}
          onPress={save.run}
        />
      }
    >
      <Field
        {...EXACT_TYPING}
        label="Headword"
        hint="A new spelling gets a new card."
        value={headword}
        error={fault && HEADWORD_FAULT_TEXT[fault]}
        onChangeText={type('headword')}
      />
      <Field
        label="Your note"
        maxLength={MAX_NOTE_LENGTH}
        value={typed.note ?? word.note ?? ''}
        onChangeText={type('note')}
      />
      {EDITABLE_FIELDS.map((field) => (
        <Field
          key={field}
          {...FIELDS[field]}
          value={typed[field] ?? fieldText(word.card, field)}
          error={errorIn(field)}
          onChangeText={type(field)}
        />
      ))}
    </Screen>
  );
}
