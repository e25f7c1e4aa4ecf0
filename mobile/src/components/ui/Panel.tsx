import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Txt } from './Txt';

export function Panel({ className = '', ...props }: ViewProps) {
  return <View className={`gap-2 rounded-card bg-card p-3.5 ${className}`} {...props} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2 pt-2">
      <Txt kind="label" role="heading" aria-level={2}>
        {title}
      </Txt>
      {children}
    </View>
  );
}
