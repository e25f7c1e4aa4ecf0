import { useCallback, useEffect, useState } from 'react';

import { applyTheme } from '@/device/appearance';
import { startBackgroundWork } from '@/services/background';
import { watchClock } from '@/services/clock';
import { onCommit, openLearnerData, type StartupFault } from '@/services/startup';
import { useSettings } from '@/state/settings';

import { queryClient } from './use-stored';
import { preloadToday } from './use-today';

// Long enough for the first screen to be drawn.
const BACKGROUND_DELAY_MS = 300;

let openingAhead: Promise<StartupFault | null> | null = null;

/** Today is read before the first screen, which is then drawn once, with its figures. */
async function openData(): Promise<StartupFault | null> {
  const fault = await openLearnerData();
  if (!fault) {
    await preloadToday();
  }
  return fault;
}

/** Starts what `useStartup` will ask for. */
export function openAhead(): void {
  openingAhead = openData();
}

export function useStartup() {
  const [status, setStatus] = useState<StartupFault | 'opening' | 'ready'>('opening');
  const theme = useSettings((settings) => settings.theme);
  const open = useCallback(() => {
    const opening = openingAhead ?? openData();
    openingAhead = null;
    return opening.then((fault) => setStatus(fault ?? 'ready'));
  }, []);

  useEffect(() => applyTheme(theme), [theme]);
  useEffect(watchClock, []);
  useEffect(() => void open(), [open]);

  useEffect(() => {
    if (status !== 'ready') {
      return;
    }
    const stops = [onCommit(() => void queryClient.invalidateQueries())];
    const timer = setTimeout(() => stops.push(startBackgroundWork()), BACKGROUND_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      queryClient.clear();
    };
  }, [status]);

  return { status, open };
}
