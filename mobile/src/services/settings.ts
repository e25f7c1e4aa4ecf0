import { DAILY_GOAL } from '@vocab/core/limits';

import { now } from '@/device/clock';
import { useSettings, type Settings } from '@/state/settings';
import { write } from '@/storage/database';
import { storeSettings } from '@/storage/settings';

export function saveSettings(patch: Partial<Settings>): Promise<void> {
  return write((tx) => storeSettings(tx, patch, now().at));
}

/** Reads the goal inside the transaction, so that quick taps each count. */
export function stepDailyGoal(direction: 1 | -1): Promise<void> {
  return write((tx) => {
    const wanted = useSettings.getState().dailyGoal + direction * DAILY_GOAL.step;
    return storeSettings(
      tx,
      { dailyGoal: Math.min(DAILY_GOAL.max, Math.max(DAILY_GOAL.min, wanted)) },
      now().at,
    );
  });
}
