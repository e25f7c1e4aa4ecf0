// One exchange with the cloud: push every page, then pull every page.
import type { CopyState } from '@vocab/core/api/account';
import type { Pull } from '@vocab/core/api/sync';
import { isPro } from '@vocab/core/plan';

import { cloudFor, type Cloud } from '@/api/account';
import { isRefusal } from '@/api/http';
import { now } from '@/device/clock';
import { loadToken } from '@/device/token';
import { useSettings } from '@/state/settings';
import { signal } from '@/state/signals';
import { isInStep, type Account } from '@/state/sync';
import { read, write, type Tx } from '@/storage/database';
import { acknowledge, hasUnsentDeletionOrRestore, outboxPage } from '@/storage/outbox';
import { storeSettings } from '@/storage/settings';
import { readChanges, storeChanges } from '@/storage/sync-pages';

import { finishLeaving, updateAccount } from '../account';
import { eraseTraces } from '../erase-traces';
import { extendPro } from '../pro';
import { meetWipe } from './link';

/** Idle is signed out, or waiting for the learner. Paused is without Pro. */
export type Outcome = 'synced' | 'paused' | 'idle';

/** The learner may sign out or delete everything while a request is under way. */
function isCurrent(account: Account): boolean {
  const settings = useSettings.getState();
  return settings.account === account && isInStep(settings);
}

async function pushPages(cloud: Cloud, account: Account): Promise<void> {
  for (;;) {
    const page = await read(async (db) => {
      const entries = isCurrent(account) ? await outboxPage(db) : [];
      return entries.length > 0 && { entries, changes: await readChanges(db, entries) };
    });
    if (!page) {
      return;
    }
    await cloud.push({ ...page.changes, generation: account.generation });
    await write(async ({ db }) => isCurrent(account) && acknowledge(db, page.entries));
  }
}

async function noticeWipe(account: Account, copy: CopyState): Promise<void> {
  if (
    copy.generation !== account.generation &&
    (await write(async (tx) => isCurrent(account) && meetWipe(tx, account, copy)))
  ) {
    await eraseTraces();
  }
}

/** Says whether the page was stored. */
async function storePage(tx: Tx, page: Pull): Promise<boolean> {
  // The page was read before the server heard of these, and would undo them.
  if (await hasUnsentDeletionOrRestore(tx.db)) {
    return false;
  }
  await storeChanges(tx, page);
  await storeSettings(tx, { syncSince: page.since }, now().at);
  if (page.words.some((word) => word.enrichStatus === 'pending')) {
    tx.afterCommit(() => signal('cards-wanted'));
  }
  return true;
}

async function exchangePages(cloud: Cloud, account: Account): Promise<void> {
  for (let more = true; more && isCurrent(account);) {
    // After a 409, the pull tells of the new generation.
    await pushPages(cloud, account).catch((error: unknown) => isRefusal(error, 409) || Promise.reject(error));
    const { syncSince } = useSettings.getState();
    const page = await cloud.pull(syncSince);
    more = page.more;
    await noticeWipe(account, page);
    if (page.since !== syncSince) {
      const stored = await write(async (tx) => isCurrent(account) && storePage(tx, page));
      more ||= !stored;
    }
  }
}

/** The expiry that the server is known to hold for an account. */
const sharedPlans = new WeakMap<Account, number | null>();

/** Without Pro no record leaves the device, but another device may have renewed it. */
async function confirmPro(cloud: Cloud, account: Account): Promise<boolean> {
  const plan = useSettings.getState();
  if (sharedPlans.get(account) !== plan.proExpiresAt || !isPro(plan, now().at)) {
    const standing = await cloud.sharePlan(plan.proExpiresAt);
    await extendPro(standing.proExpiresAt);
    sharedPlans.set(account, standing.proExpiresAt);
    await noticeWipe(account, standing);
  }
  return isPro(useSettings.getState(), now().at);
}

/** Never run two at once. Throws where the exchange should be tried again. */
export async function exchange(): Promise<Outcome> {
  await finishLeaving();
  const { account } = useSettings.getState();
  if (account?.state !== 'active' || !isCurrent(account)) {
    return 'idle';
  }
  const cloud = cloudFor(await loadToken());
  try {
    if (!(await confirmPro(cloud, account))) {
      return 'paused';
    }
    await exchangePages(cloud, account);
    return 'synced';
  } catch (error) {
    if (isRefusal(error, 401)) {
      await updateAccount(account, { state: 'expired' });
      return 'idle';
    }
    if (isRefusal(error, 403)) {
      sharedPlans.delete(account);
      return 'paused';
    }
    throw error;
  }
}
