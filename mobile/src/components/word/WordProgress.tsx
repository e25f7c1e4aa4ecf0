import type { Word } from '@vocab/core/records';
import type { Day } from '@vocab/core/study-day';
import { counted, longDate, relativeDay, shortDate } from '@vocab/core/wording';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Panel, Section } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { useStored } from '@/hooks/use-stored';
import { useDay } from '@/hooks/use-today';
import { loadWordHistory } from '@/services/words';

import { StageBadge } from './StageBadge';
import { Steps } from './Steps';

function scheduleText({ dueDay, masteredDay }: Word, today: Day): string {
  if (dueDay) {
    return `Due ${relativeDay(dueDay, today)}, ${shortDate(dueDay)}`;
  }
  return masteredDay ? `Since ${longDate(masteredDay)}` : 'Waiting its turn in your daily goal';
}

export function WordProgress({ word }: { word: Word }) {
  const today = useDay();
  const history = useStored(['history', word.id], () => loadWordHistory(word.id));
  return (
    <Section title="Progress">
      <Panel>
        <View className="flex-row items-center gap-2 pb-1">
          <StageBadge stage={word.stage} />
          <Txt className="flex-1">{scheduleText(word, today)}</Txt>
          {word.lapses > 0 && <Txt kind="caption">{counted(word.lapses, 'lapse')}</Txt>}
        </View>
        <Steps progress={word} />
        <Loaded query={history}>
          {(reviews) =>
            reviews.map(({ id, day, correct }) => (
              <View key={id} className="flex-row items-center gap-2 border-t border-rule pt-2">
                <Icon name={correct ? 'check' : 'close'} colour={correct ? 'success' : 'danger'} size={16} />
                <Txt kind="small" className="flex-1">
                  {correct ? 'Knew it' : 'Didn’t know'}
                </Txt>
                <Txt kind="caption">{longDate(day)}</Txt>
              </View>
            ))
          }
        </Loaded>
      </Panel>
    </Section>
  );
}
