import { parseList } from '@vocab/core/import/parse-list';
import type { ParsedList } from '@vocab/core/import/types';
import { FREE_IMPORTS_PER_MONTH } from '@vocab/core/limits';
import { useState } from 'react';
import { View } from 'react-native';

import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import { Button, TextButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { EXACT_TYPING, Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { messageOf } from '@/hooks/notices';
import { useAction } from '@/hooks/use-action';
import { useImportDraft } from '@/hooks/use-import-draft';
import { useListName } from '@/hooks/use-list-name';
import { useImportsLeft } from '@/hooks/use-plan';
import { useSheet } from '@/hooks/use-sheet';
import { draftFromFile } from '@/services/import-sources';
import type { ImportDraft } from '@/state/settings';

import { PhotoTab } from './PhotoTab';
import { Preview } from './Preview';

const TABS = [
  { value: 'text', label: 'Text' },
  { value: 'photo', label: 'Photo' },
] as const;

export function ImportScreen() {
  const { draft, change, flush } = useImportDraft();
  const [tab, setTab] = useState<'text' | 'photo'>('text');
  const [parsed, setParsed] = useState<ParsedList | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const listName = useListName(draft.name, null);
  const importsLeft = useImportsLeft();
  const ask = useSheet();
  const showProblem = (error: unknown) => setProblem(messageOf(error));

  const preview = useAction(async () => {
    if (draft.text.trim() === '') {
      setProblem('Paste or type some words first.');
      return;
    }
    setParsed(parseList(draft.text));
  }, showProblem);

  async function take(incoming: ImportDraft | null): Promise<void> {
    if (!incoming) {
      return;
    }
    const reading = parseList(incoming.text);
    const question = {
      title: 'Replace the words in the text box?',
      options: ['Replace'],
      destructive: 'Replace',
    };
    if (draft.text.trim() === '' || (await ask(question))) {
      change({ ...incoming, name: draft.name || incoming.name });
      setProblem(null);
      setParsed(reading);
    }
  }
  const openFile = useAction(async () => take(await draftFromFile()), showProblem);

  if (parsed) {
    return (
      <Preview
        draft={draft}
        firstReading={parsed}
        onRename={(name) => change({ name })}
        onConfirming={flush}
        onBack={() => setParsed(null)}
      />
    );
  }
  if (importsLeft === 0) {
    return (
      <PaywallScreen
        reason={`You have used this month’s ${FREE_IMPORTS_PER_MONTH} free imports. You can still add words to a list one by one.`}
      />
    );
  }

  return (
    <Screen
      header={<Header title="Import" />}
      footer={tab === 'text' && <Button label="Preview" onPress={preview.run} />}
    >
      <Choices look="tabs" name="Import from" options={TABS} value={tab} onChange={setTab} />
      {tab === 'photo' && <PhotoTab onRead={(text) => take({ name: '', text, source: 'photo' })} />}
      {tab === 'text' && (
        <>
          <Field
            label="List name"
            placeholder={listName.suggested}
            value={draft.name}
            error={listName.error}
            onChangeText={(name) => change({ name })}
          />
          <Field
            {...EXACT_TYPING}
            multiline
            spellCheck={false}
            label="Words"
            className="h-64"
            placeholder={'reluctant\nlook forward to\nthrive - to grow well'}
            hint="One to a line, or separated by commas. Spreadsheet columns and lists with meanings work too."
            value={draft.text}
            error={problem}
            onChangeText={(text) => {
              change({ text, source: 'text' });
              setProblem(null);
            }}
          />
          <View className="items-start">
            <TextButton label="Open a file (.txt, .csv, .tsv, .md)" onPress={openFile.run} />
          </View>
        </>
      )}
      {importsLeft !== Infinity && (
        <Txt kind="caption">{`${importsLeft} of ${FREE_IMPORTS_PER_MONTH} free imports left this month.`}</Txt>
      )}
    </Screen>
  );
}
