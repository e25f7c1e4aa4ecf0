// Ties this device's words to one cloud copy. Nothing is sent to any other without the learner's word.
import type { CopyState } from '@vocab/core/api/account';
import { preferencesSchema } from '@vocab/core/records';

import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { DEFAULT_PREFERENCES, DEFAULT_SETTINGS, useSettings } from '@/state/settings';
import { isLinkedTo, type Account, type CloudCopy } from '@/state/sync';
import { hasRecords, removeRecords } from '@/storage/all-records';
import { write, type Tx } from '@/storage/database';
import { enqueueRecords, hasUnsent, setTracking, stopTracking } from '@/storage/outbox';
import { backdateSettings, storeSettings } from '@/storage/settings';

import { eraseTraces } from '../erase-traces';

type OwnWords = 'upload' | 'discard';

async function linkTo(tx: Tx, { email, generation }: CloudCopy, ownWords: OwnWords): Promise<void> {
  await stopTracking(tx.db);
  if (ownWords === 'upload') {
    // A learner who chooses to add unsettled words puts them above any deletion that the cloud remembers.
    await enqueueRecords(tx.db, useSettings.getState().syncLink === 'unsettled' ? newId() : null);
    await setTracking(tx.db, true);
  } else {
    await removeRecords(tx.db);
    await storeSettings(tx, { ...DEFAULT_PREFERENCES, importDraft: DEFAULT_SETTINGS.importDraft }, now().at);
  }
  // A new phone's choices must not replace the account's settings. With tracking on, this also queues them.
  await backdateSettings(tx.db, preferencesSchema.keyof().options);
  await setTracking(tx.db, true);
  await storeSettings(tx, { syncLink: { email, generation }, syncSince: null }, now().at);
}

/** Whatever is done from here on, deletions above all, is no longer meant for the last account. */
export async function unsettle(tx: Tx): Promise<void> {
  await stopTracking(tx.db);
  await storeSettings(tx, { syncLink: 'unsettled' }, now().at);
}

/** At sign-in. Where there are words with a past elsewhere, the learner is asked. */
export async function linkIfCertain(tx: Tx, account: Account): Promise<void> {
  const { syncLink } = useSettings.getState();
  if (!isLinkedTo(syncLink, account)) {
    await (syncLink && (await hasRecords(tx.db)) ? unsettle(tx) : linkTo(tx, account, 'upload'));
  }
}

/** After another device's delete-all, this one empties itself, unless that could lose work. Says whether it did. */
export async function meetWipe(
  tx: Tx,
  account: Account,
  { generation, followWipe }: CopyState,
): Promise<boolean> {
  const renewed = { ...account, generation };
  const safe = followWipe && generation > account.generation && !(await hasUnsent(tx.db));
  const follows = safe || !(await hasRecords(tx.db));
  await (follows ? linkTo(tx, renewed, 'discard') : unsettle(tx));
  await storeSettings(tx, { account: renewed }, now().at);
  return follows;
}

/** The learner's answer about unsettled words. */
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
