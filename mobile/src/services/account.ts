import { codeSchema, emailSchema } from '@vocab/core/api/account';
import { LearnerError } from '@vocab/core/learner-error';
import { oneAtATime } from '@vocab/core/one-at-a-time';
import type { ZodType } from 'zod';

import { askForCode, askForSession, cloudFor } from '@/api/account';
import { isRefusal } from '@/api/http';
import { now } from '@/device/clock';
import { forgetToken, loadToken, saveToken } from '@/device/token';
import { useSettings } from '@/state/settings';
import { signal } from '@/state/signals';
import { useSyncStatus, type Account } from '@/state/sync';
import { write } from '@/storage/database';
import { storeSettings } from '@/storage/settings';

import { extendPro } from './pro';
import { saveSettings } from './settings';
import { linkIfCertain } from './sync/link';

// There is one place for the token, so the old one must be gone before a new one is saved.
const withToken = oneAtATime();

function valid(schema: ZodType<string>, typed: string): string {
  const { data, error } = schema.safeParse(typed);
  if (error) {
    throw new LearnerError(error.issues[0]?.message ?? error.message);
  }
  return data;
}

/** Does nothing where the account has changed since `known` was read. */
export function updateAccount(known: Account, patch: Partial<Account> | null): Promise<void> {
  return write(async (tx) => {
    if (useSettings.getState().account === known) {
      await storeSettings(tx, { account: patch && { ...known, ...patch } }, now().at);
    }
  });
}

/** Returns the address as it was understood. */
export async function requestCode(typedEmail: string): Promise<string> {
  const email = valid(emailSchema, typedEmail);
  await askForCode(email);
  return email;
}

export async function signIn(email: string, typedCode: string): Promise<void> {
  const code = valid(codeSchema, typedCode);
  await finishLeaving();
  await withToken(async () => {
    const { token, generation, proExpiresAt } = await askForSession(email, code);
    const previous = useSettings.getState().account;
    const wipe = previous?.email === email ? previous.wipe : null;
    // Cleared first, so that a failure midway can't leave one account holding another's token.
    await saveSettings({ account: null });
    await saveToken(token);
    await extendPro(proExpiresAt);
    await write(async (tx) => {
      const account: Account = { email, generation, wipe, state: wipe ? 'leaving' : 'active' };
      await storeSettings(tx, { account }, now().at);
      if (!wipe) {
        await linkIfCertain(tx, account);
      }
    });
  });
}

export function syncNow(): void {
  useSyncStatus.setState({ phase: 'syncing' }, true);
  signal('sync-wanted');
}

/** The words stay, and changes are still noted, so that signing in again carries on where sync stopped. */
export async function signOut(): Promise<void> {
  const { account } = useSettings.getState();
  if (account) {
    await updateAccount(account, { state: 'leaving', wipe: null });
  }
}

/** The wipe comes first, while the token still works. */
async function takeLeavingStep(account: Account): Promise<void> {
  const cloud = cloudFor(await loadToken());
  const { wipe } = account;
  const request = wipe ? cloud.wipe(wipe.id, Math.max(0, now().at - wipe.askedAt)) : cloud.revokeToken();
  const refused = await request.then(
    () => false,
    (error: unknown) => isRefusal(error, 401) || Promise.reject(error),
  );
  const afterWipe = refused ? ({ state: 'expired' } as const) : { wipe: null };
  await updateAccount(account, wipe ? afterWipe : null);
}

/** Tells the server of a wipe or a sign-out that it has yet to hear of. */
export function finishLeaving(): Promise<void> {
  return withToken(async () => {
    let { account } = useSettings.getState();
    while (account?.state === 'leaving') {
      await takeLeavingStep(account);
      ({ account } = useSettings.getState());
    }
    // This also clears a token that outlived a reinstall, as iOS allows.
    if (!account) {
      await forgetToken();
    }
  });
}
