import { loadToday } from '@/services/today';
import { useClock } from '@/state/clock';

import { useStored } from './use-stored';

export function useDay() {
  return useClock((moment) => moment.day);
}

export function useToday() {
  const day = useDay();
  return useStored(['today', day], () => loadToday(day));
}
