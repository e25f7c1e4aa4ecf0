import { View } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

const BARS = ['h-4 w-2/5', 'h-3 w-4/5', 'h-3 w-3/5'];

export function Skeleton() {
  const still = useReducedMotion();
  return (
    // The key remounts the view, since a phone can't turn a plain view into an animated one.
    <View
      key={String(still)}
      role="progressbar"
      aria-label="Loading"
      className={`gap-2.5 py-3 ${still ? '' : 'animate-pulse'}`}
    >
      {BARS.map((bar) => (
        <View key={bar} className={`rounded-sm bg-rule ${bar}`} />
      ))}
    </View>
  );
}
