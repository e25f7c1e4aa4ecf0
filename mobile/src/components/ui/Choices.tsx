import { figure } from '@vocab/core/wording';
import { View } from 'react-native';

import { haptic } from '@/device/haptics';

import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props<Value> {
  name: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  /** Chips wrap and take their own width; segments and tabs share the row equally. */
  look?: 'chips' | 'segments' | 'tabs';
  onChange(value: NoInfer<Value>): void;
}

export function Choices<Value extends string | null>({
  name,
  options,
  value,
  look = 'chips',
  onChange,
}: Props<Value>) {
  const chips = look === 'chips';
  return (
    <View
      role={look === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={name}
      className={`flex-row gap-x-2 ${chips ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const count = option.count === undefined ? '' : ` ${figure(option.count)}`;
        return (
          <Tappable
            key={option.value}
            {...(look === 'tabs'
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            aria-label={option.label + count}
            className={`max-w-full justify-center ${chips ? '' : 'flex-1'}`}
            onPress={() => {
              haptic('tick');
              onChange(option.value);
            }}
          >
            <View
              className={`items-center border ${chips ? 'rounded-full px-3 py-1.5' : 'rounded-lg px-1 py-2.5'} ${chosen ? 'border-fill bg-fill' : 'border-outline bg-field'}`}
            >
              <Txt kind="action" tone={chosen ? 'on-fill' : 'heading'} numberOfLines={1}>
                {option.label}
                <Txt kind="caption" tone={chosen ? 'on-fill' : 'caption'}>
                  {count}
                </Txt>
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
