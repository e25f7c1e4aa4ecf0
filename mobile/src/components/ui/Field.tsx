import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColours } from '@/hooks/use-colours';

import { IconButton } from './Button';
import { Txt } from './Txt';

interface Props extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder already says it. */
  bare?: boolean;
  clearable?: boolean;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

/** Headwords are typed exactly: the keyboard must not capitalise or "correct" a word that it doesn't know. */
export const EXACT_TYPING = { autoCapitalize: 'none', autoCorrect: false } as const;

export function Field({ label, bare, clearable, hint, error, className = '', ...input }: Props) {
  const colours = useColours();
  return (
    <View className="gap-1.5">
      {!bare && (
        <Txt kind="label" aria-hidden>
          {label}
        </Txt>
      )}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.caption}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-h-11 rounded-lg border bg-field py-2.5 pl-3 text-button text-heading ${clearable ? 'pr-11' : 'pr-3'} ${error ? 'border-danger' : 'border-outline'} ${className}`}
          {...input}
        />
        {clearable && !!input.value && (
          <View className="absolute right-0">
            <IconButton icon="close" name="Clear" onPress={() => input.onChangeText?.('')} />
          </View>
        )}
      </View>
      {!!error && (
        <Txt kind="small" tone="danger" role="alert">
          {error}
        </Txt>
      )}
      {!error && !!hint && <Txt kind="caption">{hint}</Txt>}
    </View>
  );
}
