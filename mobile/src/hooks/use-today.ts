import { now } from '@/device/clock';
import { loadToday } from '@/services/today';
import { useClock } from '@/state/clock';

import { queryClient, useStored } from './use-stored';

const keyOf = (day: string) => ['today', day];

export function useDay() {
  return useClock((moment) => moment.day);
}

export function useToday() {
  const day = useDay();
  return useStored(keyOf(day), () => loadToday(day));
}

/** Never fails: the screen reads again, and reports what goes wrong then. */
export function preloadToday(): Promise<void> {
  const { day } = now();
  return queryClient.prefetchQuery({ queryKey: keyOf(day), queryFn: () => loadToday(day) });
}
