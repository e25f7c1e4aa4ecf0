// Ties this device's words to one cloud copy. Nothing is sent to any other without the learner's word.
import { preferencesSchema } from '@vocab/core/records';

import { now } from '@/device/clock';
import { useSettings } from '@/state/settings';
import type { CloudCopy } from '@/state/sync';
import { removeRecords } from '@/storage/all-records';
import { write, type Tx } from '@/storage/database';
import { enqueueRecords, setTracking, stopTracking } from '@/storage/outbox';
import { backdateSettings, storeSettings } from '@/storage/settings';

import { eraseTraces } from '../erase-traces';

export type OwnWords = 'upload' | 'discard';

export async function linkTo(tx: Tx, { email, generation }: CloudCopy, ownWords: OwnWords): Promise<void> {
  const upload = ownWords === 'upload';
  await stopTracking(tx.db);
  await (upload ? enqueueRecords(tx.db) : removeRecords(tx.db));
  // A new phone's onboarding choices must not replace the account's settings. Triggers send them if tracking is on.
  await setTracking(tx.db, upload);
  await backdateSettings(tx.db, preferencesSchema.keyof().options);
  await setTracking(tx.db, true);
  await storeSettings(tx, { syncLink: { email, generation }, syncSince: null }, now().at);
}

/** The learner's answer, where this device's words belong to another account or to a deleted cloud copy. */
export async function settleOwnWords(ownWords: OwnWords): Promise<void> {
  await write(async (tx) => {
    const { account } = useSettings.getState();
    if (account) {
      await linkTo(tx, account, ownWords);
    }
  });
  if (ownWords === 'discard') {
    await eraseTraces();
  }
}
