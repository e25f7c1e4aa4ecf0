import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { haptic } from '@/device/haptics';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-rule' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  icon?: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  /** A control at the right, on a row that is not itself a button. */
  children?: ReactNode;
}

export function Row({ icon, label, detail, danger, children }: RowProps) {
  return (
    // With large text, a wide control moves under the label and leaves its words whole.
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 px-3.5 py-1.5">
      {icon && <Icon name={icon} size={18} colour={danger ? 'danger' : 'caption'} />}
      <View className="min-w-24 flex-1 gap-0.5">
        <Txt kind="row" tone={danger ? 'danger' : 'heading'}>
          {label}
        </Txt>
        {!!detail && <Txt kind="caption">{detail}</Txt>}
      </View>
      {children}
    </View>
  );
}

export function ButtonRow({ busy, onPress, ...row }: RowProps & { busy?: boolean; onPress(): void }) {
  return (
    <Tappable disabled={busy} aria-busy={busy} onPress={() => onPress()}>
      <Row {...row}>{!row.danger && <Icon name="forward" size={16} />}</Row>
    </Tappable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Tappable
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      onPress={() => {
        haptic('tick');
        onChange(!value);
      }}
    >
      <Row {...row}>
        <View
          className={`h-7 w-12 rounded-full p-0.5 ${value ? 'items-end bg-fill' : 'items-start bg-outline'}`}
        >
          <View className="h-6 w-6 rounded-full bg-on-fill" />
        </View>
      </Row>
    </Tappable>
  );
}
