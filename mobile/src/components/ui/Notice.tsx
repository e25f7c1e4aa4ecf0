import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openSystemSettings } from '@/device/permission';

import { Button } from './Button';
import { Txt } from './Txt';

interface Props {
  text: string;
  problem?: boolean;
  /** What the learner can do about it. */
  children?: ReactNode;
}

export function Notice({ text, problem, children }: Props) {
  return (
    <View className={`gap-2 rounded-card p-3.5 ${problem ? 'border border-danger' : 'bg-tint'}`}>
      <Txt role={problem ? 'alert' : 'status'} aria-live="polite">
        {text}
      </Txt>
      {children}
    </View>
  );
}

export function PermissionNotice({ text }: { text: string }) {
  return (
    <Notice problem text={text}>
      {openSystemSettings && <Button kind="secondary" label="Open Settings" onPress={openSystemSettings} />}
    </Notice>
  );
}
