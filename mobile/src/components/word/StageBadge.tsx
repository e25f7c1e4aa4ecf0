import type { Stage } from '@vocab/core/schedule';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';

export const STAGE_NAMES: Record<Stage, string> = { new: 'New', learning: 'Learning', mastered: 'Mastered' };

const LOOKS = {
  new: ['border-outline', 'support'],
  learning: ['border-link', 'link'],
  mastered: ['border-fill bg-fill', 'on-fill'],
} as const;

export function StageBadge({ stage }: { stage: Stage }) {
  const [box, tone] = LOOKS[stage];
  return (
    <View className={`rounded-sm border px-1.5 py-0.5 ${box}`}>
      <Txt kind="caption" tone={tone}>
        {STAGE_NAMES[stage]}
      </Txt>
    </View>
  );
}
