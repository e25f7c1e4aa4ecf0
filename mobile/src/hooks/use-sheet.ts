import { useActionSheet } from '@expo/react-native-action-sheet';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { haptic } from '@/device/haptics';
import { WIDEST_PAGE } from '@/styles/layout';

import { useColours, useScheme } from './use-colours';

interface Question<Option extends string> {
  title: string;
  message?: string;
  options: readonly Option[];
  destructive?: NoInfer<Option>;
}

/** Asks in an action sheet, which unlike `Alert` also works in a browser. Cancel gives undefined. */
export function useSheet() {
  const { showActionSheetWithOptions } = useActionSheet();
  const colours = useColours();
  const userInterfaceStyle = useScheme();
  const { bottom } = useSafeAreaInsets();
  // The answer waits for the render that removes the sheet. Asked any sooner, a second question is dropped.
  const [closing, setClosing] = useState<{ answer(): void } | null>(null);
  useEffect(() => closing?.answer(), [closing]);

  return <Option extends string>({ title, message, options, destructive }: Question<Option>) =>
    new Promise<Option | undefined>((resolve) => {
      Keyboard.dismiss();
      showActionSheetWithOptions(
        {
          title,
          message,
          options: [...options, 'Cancel'],
          cancelButtonIndex: options.length,
          destructiveButtonIndex: destructive && options.indexOf(destructive),
          userInterfaceStyle,
          useModal: true,
          showSeparators: true,
          destructiveColor: colours.danger,
          containerStyle: {
            backgroundColor: colours.card,
            borderTopLeftRadius: 16,
            borderTopRightRadius: 16,
            paddingBottom: bottom,
            width: '100%',
            maxWidth: WIDEST_PAGE,
            alignSelf: 'center',
          },
          separatorStyle: { backgroundColor: colours.rule },
          titleTextStyle: { color: colours.heading, fontWeight: '600', maxWidth: '100%' },
          messageTextStyle: { color: colours.reading, maxWidth: '100%' },
          textStyle: { color: colours.heading },
        },
        (index) => {
          const chosen = index === undefined ? undefined : options[index];
          if (chosen) {
            haptic('tick');
          }
          setClosing({ answer: () => resolve(chosen) });
        },
      );
    });
}
