// One exchange with the cloud: push every page, then pull every page.
import type { Pull } from '@vocab/core/api/sync';
import { isPro } from '@vocab/core/plan';

import { cloudFor, type Cloud } from '@/api/account';
import { isRefusal } from '@/api/http';
import { now } from '@/device/clock';
import { loadToken } from '@/device/token';
import { useSettings } from '@/state/settings';
import { signal } from '@/state/signals';
import { sameCopy, type Account } from '@/state/sync';
import { read, write, type Tx } from '@/storage/database';
import { acknowledge, hasUnsent, hasUnsentDeletionOrRestore, outboxPage } from '@/storage/outbox';
import { storeSettings } from '@/storage/settings';
import { readChanges, storeChanges } from '@/storage/sync-pages';

import { finishLeaving, updateAccount } from '../account';
import { eraseTraces } from '../erase-traces';
import { extendPro } from '../pro';
import { linkTo } from './link';

/** Idle is signed out, or waiting for the learner. Paused is without Pro. */
export type Outcome = 'synced' | 'paused' | 'idle';

/** The learner may sign out or delete everything while a request is under way. */
function isCurrent(account: Account): boolean {
  const { account: current, syncLink } = useSettings.getState();
  return current === account && sameCopy(syncLink, account);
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

/** Another device deleted everything. This one follows, unless it holds work that the cloud never had. */
async function followWipe(tx: Tx, account: Account, generation: number): Promise<void> {
  const renewed = { ...account, generation };
  if (generation > account.generation && !(await hasUnsent(tx.db))) {
    await linkTo(tx, renewed, 'discard');
  }
  await storeSettings(tx, { account: renewed }, now().at);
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
    if (page.generation !== account.generation) {
      await write(async (tx) => isCurrent(account) && followWipe(tx, account, page.generation));
      if (sameCopy(useSettings.getState().syncLink, { ...account, generation: page.generation })) {
        await eraseTraces();
      }
    } else if (page.since !== syncSince) {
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
    const latest = await cloud.sharePlan(plan.proExpiresAt);
    await extendPro(latest);
    sharedPlans.set(account, latest);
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
