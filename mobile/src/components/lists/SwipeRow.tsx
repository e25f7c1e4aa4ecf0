import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/Button';

import { Swipeable, type SwipeableMethods } from './swipeable';

interface Props {
  actions: { label: string; tone?: 'danger'; onPress(): void }[];
  /** Told whether the row is swiped open, since a swipe with a mouse also ends in a press. */
  children(swiped: boolean): ReactNode;
}

export function SwipeRow({ actions, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        // While hidden under the row the buttons are left out, so that keyboards and screen readers don't meet them.
        <View className="w-40 flex-row justify-evenly bg-card">
          {swiped &&
            actions.map(({ onPress, ...action }) => (
              <TextButton
                key={action.label}
                {...action}
                onPress={() => {
                  swipeable.current?.close();
                  onPress();
                }}
              />
            ))}
        </View>
      )}
    >
      {children(swiped)}
    </Swipeable>
  );
}
