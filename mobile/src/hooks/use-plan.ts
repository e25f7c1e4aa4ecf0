import { importsLeft, isPro } from '@vocab/core/plan';

import { useClock } from '@/state/clock';
import { useSettings } from '@/state/settings';

export function useIsPro(): boolean {
  const proExpiresAt = useSettings((settings) => settings.proExpiresAt);
  return useClock(({ at }) => isPro({ proExpiresAt }, at));
}

export function useImportsLeft(): number {
  const plan = useSettings();
  return useClock((moment) => importsLeft(plan, moment));
}
