import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from './Txt';

export function EmptyState({
  title,
  text,
  children,
}: {
  title: string;
  text?: string;
  children?: ReactNode;
}) {
  return (
    <View className="gap-3 py-10">
      <Txt kind="lead" role="heading" aria-level={2} className="text-center">
        {title}
      </Txt>
      {!!text && (
        <Txt tone="support" className="px-4 text-center">
          {text}
        </Txt>
      )}
      {children}
    </View>
  );
}
