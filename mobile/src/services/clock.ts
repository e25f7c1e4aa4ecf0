import { now } from '@/device/clock';
import { onForeground } from '@/device/foreground';
import { useClock } from '@/state/clock';

// Polling notices midnight, a new zone and a clock set by hand alike, where a timer aimed at midnight would not.
const POLL_MS = 2000;

export function watchClock(): () => void {
  const refresh = () => useClock.setState(now());
  const timer = setInterval(refresh, POLL_MS);
  const stopListening = onForeground(refresh);
  refresh();
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
