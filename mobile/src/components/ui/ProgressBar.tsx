import { percentage } from '@vocab/core/wording';
import { View } from 'react-native';

export function ProgressBar({ name, done, total }: { name: string; done: number; total: number }) {
  const share = percentage(done, total);
  return (
    <View
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={share}
      className="h-1.5 overflow-hidden rounded-full bg-rule"
    >
      <View className="h-full rounded-full bg-link" style={{ width: `${share}%` }} />
    </View>
  );
}
