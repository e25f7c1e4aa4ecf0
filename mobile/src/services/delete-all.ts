import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { useSettings, type Settings } from '@/state/settings';
import { isSignedIn } from '@/state/sync';
import { removeRecords } from '@/storage/all-records';
import { write } from '@/storage/database';
import { stopTracking } from '@/storage/outbox';
import { resetSettings, storeSettings } from '@/storage/settings';

import { eraseTraces } from './erase-traces';

const KEPT: (keyof Settings)[] = [
  // The plan is not study data.
  'proExpiresAt',
  'importsThisMonth',
  'monthKey',
  // These find what is still to be removed outside the database.
  'reminderTag',
  'calendarEventId',
  'account',
];

/** Wipes the device at once. The note of the wipe stays, with the token, until sync has delivered it. */
export async function deleteAllData(): Promise<void> {
  await write(async (tx) => {
    await stopTracking(tx.db);
    await removeRecords(tx.db);
    await resetSettings(tx, KEPT);
    const { account } = useSettings.getState();
    if (isSignedIn(account)) {
      const wipe = { id: newId(), askedAt: now().at };
      await storeSettings(tx, { account: { ...account, state: 'leaving', wipe } }, wipe.askedAt);
    }
  });
  await eraseTraces();
}
