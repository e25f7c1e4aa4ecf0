import { splitDefinition } from '@vocab/core/card';
import type { Word } from '@vocab/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';

import { cardStatusText } from './card-status';
import { CardFixes } from './CardFixes';
import { Phonetic } from './Phonetic';
import { StageBadge } from './StageBadge';
import { WordClass } from './WordClass';

interface Props {
  word: Word;
  /** A line under the meaning. */
  remark?: string;
  /** A control beside the word. */
  action?: ReactNode;
}

export function WordRow({ word, remark, action }: Props) {
  const { partOfSpeech, meaning } = splitDefinition(word.card.definitions[0] ?? word.note ?? '');
  const status = word.enrichStatus === 'pending' ? 'Card pending' : cardStatusText(word);
  return (
    <View testID="word-row" className="rounded-card bg-card">
      <View className="flex-row items-center">
        <Tappable
          onPress={() => router.push(`/words/${word.id}`)}
          className={`flex-1 gap-1 py-3 pl-3.5 ${action ? '' : 'pr-3.5'}`}
        >
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <Txt kind="lead" className="max-w-full">
                {word.headword}
              </Txt>
              <Phonetic text={word.card.phonetic} />
            </View>
            <StageBadge stage={word.stage} />
          </View>
          {!!meaning && (
            <Txt numberOfLines={2}>
              {partOfSpeech && <WordClass name={partOfSpeech} />}
              {partOfSpeech ? ` ${meaning}` : meaning}
            </Txt>
          )}
          {!!status && (
            <Txt kind="small" tone={word.enrichStatus === 'failed' ? 'danger' : 'caption'}>
              {status}
            </Txt>
          )}
          {!!remark && <Txt kind="caption">{remark}</Txt>}
        </Tappable>
        {action}
      </View>
      {word.enrichStatus === 'failed' && (
        <View className="px-1.5">
          <CardFixes word={word} />
        </View>
      )}
    </View>
  );
}
