import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt, type Tone } from './Txt';

export function Tiles({ children }: { children: ReactNode }) {
  return <View className="flex-row gap-2.5">{children}</View>;
}

interface Props {
  /** Null where there is nothing to measure yet. */
  value: number | null;
  unit?: string;
  caption: string;
  tone?: Tone;
  testID?: string;
}

export function Tile({ value, unit = '', caption, tone, testID }: Props) {
  return (
    <View className="flex-1 items-center gap-0.5 rounded-card bg-card px-1 py-4">
      <Txt kind="figure" tone={tone} testID={testID} maxFontSizeMultiplier={1.2}>
        {value === null ? '–' : `${value}${unit}`}
      </Txt>
      <Txt kind="caption" className="text-center">
        {caption}
      </Txt>
    </View>
  );
}
