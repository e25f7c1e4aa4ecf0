import { STEP_DAYS } from '@vocab/core/schedule';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { Phonetic } from '@/components/word/Phonetic';

export function PastedList() {
  return (
    <Panel>
      {['reluctant', 'look forward to', 'meticulous', 'thrive'].map((word) => (
        <View key={word} className="flex-row items-center gap-3 py-1">
          <Icon name="check" colour="success" size={18} />
          <Txt kind="lead">{word}</Txt>
        </View>
      ))}
    </Panel>
  );
}

export function SampleCard() {
  return (
    <Panel>
      <Txt kind="title">thrive</Txt>
      <Phonetic text="/θraɪv/" />
      <Txt kind="meaning">to grow well and be strong or successful</Txt>
      <Txt tone="support" className="italic">
        “Tomatoes thrive in a warm, sunny spot.”
      </Txt>
    </Panel>
  );
}

export function ReviewWeek() {
  const reviewDays: readonly number[] = STEP_DAYS;
  return (
    <Panel>
      <Txt kind="label">Days after you first get it right</Txt>
      <View className="flex-row gap-1 py-2">
        {Array.from({ length: Math.max(...STEP_DAYS) }, (_, index) => index + 1).map((day) => (
          <View
            key={day}
            className={`flex-1 items-center rounded-lg py-3 ${reviewDays.includes(day) ? 'bg-fill' : ''}`}
          >
            <Txt kind="lead" tone={reviewDays.includes(day) ? 'on-fill' : 'caption'}>
              {day}
            </Txt>
          </View>
        ))}
      </View>
    </Panel>
  );
}
