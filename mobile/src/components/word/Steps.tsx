import { STEP_DAYS, stepsPassed, type Progress } from '@vocab/core/schedule';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';

export function Steps({ progress }: { progress: Progress }) {
  const passed = stepsPassed(progress);
  return (
    <View
      accessible
      role="img"
      aria-label={`${passed} of ${STEP_DAYS.length} steps to mastery passed`}
      className="flex-row gap-1.5"
    >
      {STEP_DAYS.map((day, index) => (
        <View key={day} className="flex-1 items-center gap-1">
          <View className={`h-1.5 w-full rounded-full ${index < passed ? 'bg-link' : 'bg-rule'}`} />
          <Txt
            kind="caption"
            tone={index + 1 === progress.step || index < passed ? 'link' : 'caption'}
          >{`Day ${day}`}</Txt>
        </View>
      ))}
    </View>
  );
}
