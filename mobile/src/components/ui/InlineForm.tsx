import { useState } from 'react';
import { View, type TextInputProps } from 'react-native';

import { messageOf } from '@/hooks/notices';
import { useAction } from '@/hooks/use-action';

import { Button, IconButton } from './Button';
import { Field } from './Field';

interface Props extends Pick<TextInputProps, 'autoCapitalize' | 'autoCorrect' | 'placeholder'> {
  label: string;
  initial?: string;
  action: string;
  onSubmit(text: string): Promise<unknown>;
  onCancel(): void;
}

/** One field and its button, in place. A refusal shows under the field and keeps the text. */
export function InlineForm({ label, initial = '', action, onSubmit, onCancel, ...input }: Props) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const submit = useAction(
    async () => {
      await onSubmit(text);
      setText((typed) => (typed === text ? initial : typed));
    },
    (failure) => setError(messageOf(failure)),
  );

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <Field
          {...input}
          bare
          autoFocus
          label={label}
          value={text}
          error={error}
          // react-native-web knows only the older of these two props.
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => submit.run()}
          onChangeText={(typed) => {
            setText(typed);
            setError(null);
          }}
        />
      </View>
      <Button label={action} onPress={submit.run} />
      <IconButton icon="close" name="Cancel" onPress={onCancel} />
    </View>
  );
}
