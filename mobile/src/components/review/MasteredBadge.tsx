import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

export function MasteredBadge({ headword }: { headword: string }) {
  const still = useReducedMotion();
  return (
    <View
      key={String(still)}
      role="status"
      aria-live="polite"
      className={`max-w-full flex-row items-center gap-2 self-center rounded-full border border-success px-3 py-1.5 ${still ? '' : 'animate-arrive'}`}
    >
      <Icon name="star" colour="success" size={16} />
      <Txt kind="action" tone="success" className="shrink">{`Mastered: ${headword}`}</Txt>
    </View>
  );
}
