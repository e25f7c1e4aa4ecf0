import { splitDefinition } from '@vocab/core/card';
import type { Word } from '@vocab/core/records';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';

import { WordClass } from './WordClass';

function Example({ text }: { text: string }) {
  return <Txt tone="support" className="italic">{`“${text}”`}</Txt>;
}

function Sense({ definition, example }: { definition: string; example?: string }) {
  const { partOfSpeech, meaning } = splitDefinition(definition);
  return (
    <View className="gap-1">
      {partOfSpeech && <WordClass name={partOfSpeech} />}
      <Txt kind="meaning">{meaning}</Txt>
      {example !== undefined && <Example text={example} />}
    </View>
  );
}

export function CardBack({ word: { card, note } }: { word: Word }) {
  // Examples can be matched to senses only where there is one for each.
  const paired = card.examples.length === card.definitions.length;
  const extras = [
    { label: 'Your note', text: note },
    { label: 'Mnemonic', text: card.mnemonic },
    { label: 'Roots', text: card.roots },
    { label: 'Synonyms', text: card.synonyms.join(', ') },
    { label: 'Antonyms', text: card.antonyms.join(', ') },
  ].filter(({ text }) => text);

  return (
    <>
      {card.definitions.length + card.examples.length > 0 && (
        <Panel>
          <View className="gap-3.5">
            {!!card.form && <Txt kind="small">{card.form}</Txt>}
            {card.definitions.map((definition, index) => (
              <Sense
                key={index}
                definition={definition}
                example={paired ? card.examples[index] : undefined}
              />
            ))}
            {!paired && card.examples.map((example, index) => <Example key={index} text={example} />)}
          </View>
        </Panel>
      )}
      {extras.length > 0 && (
        <Panel>
          {extras.map(({ label, text }) => (
            <View key={label} className="gap-0.5 py-0.5">
              <Txt kind="label">{label}</Txt>
              <Txt>{text}</Txt>
            </View>
          ))}
        </Panel>
      )}
    </>
  );
}
