import type { Word } from '@vocab/core/records';
import { afterAnswer } from '@vocab/core/schedule';
import type { Day } from '@vocab/core/study-day';
import { relativeDay } from '@vocab/core/wording';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useDay } from '@/hooks/use-today';

function ifKnown(word: Word, day: Day): string {
  const { dueDay } = afterAnswer(word, true, { at: 0, day });
  if (dueDay) {
    return `back ${relativeDay(dueDay, day)}`;
  }
  return word.stage === 'mastered' ? 'stays mastered' : 'masters it';
}

export function AnswerButtons({ word, onAnswer }: { word: Word; onAnswer(correct: boolean): void }) {
  const day = useDay();
  return (
    <View className="flex-row gap-2.5">
      <Button
        kind="danger"
        className="flex-1"
        label="Didn't know"
        detail="back in a moment"
        onPress={() => onAnswer(false)}
      />
      <Button className="flex-1" label="Knew it" detail={ifKnown(word, day)} onPress={() => onAnswer(true)} />
    </View>
  );
}
