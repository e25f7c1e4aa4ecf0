import type { CardSource } from '@vocab/core/card';
import type { Word } from '@vocab/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { TextButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useWord } from '@/hooks/use-word';

import { CardBack } from './CardBack';
import { CardNotice } from './CardNotice';
import { Headword } from './Headword';
import { WordActions } from './WordActions';
import { WordEditor } from './WordEditor';
import { WordProgress } from './WordProgress';

const SOURCES: Record<CardSource, string> = {
  library: 'From the card library, written by AI.',
  model: 'Written for this word by the server’s AI model.',
  dictionary: 'A basic card from the dictionary. It upgrades by itself once the server can do better.',
  'stand-in': 'From a test server, not a real card.',
};

function Details({ word }: { word: Word }) {
  const origin = [word.source && SOURCES[word.source], word.edited.length > 0 && 'Edited by you.'].filter(
    Boolean,
  );
  return (
    <>
      <Headword word={word} />
      <CardNotice word={word} />
      <CardBack word={word} />
      {origin.length > 0 && <Txt kind="caption">{origin.join(' ')}</Txt>}
      <WordProgress word={word} />
      <WordActions word={word} />
    </>
  );
}

export function WordScreen() {
  const query = useWord(useLocalSearchParams<{ id: string }>().id);
  const [editing, setEditing] = useState(false);

  if (editing && query.data) {
    return <WordEditor word={query.data} onClose={() => setEditing(false)} />;
  }
  return (
    <Screen
      header={
        <Header title="Word">
          {query.data && <TextButton label="Edit" onPress={() => setEditing(true)} />}
        </Header>
      }
    >
      <Loaded query={query}>
        {(word) => (word ? <Details word={word} /> : <EmptyState title="This word has been deleted" />)}
      </Loaded>
    </Screen>
  );
}
