import { create } from 'zustand';

/** One life of one account's cloud copy. */
export interface CloudCopy {
  email: string;
  generation: number;
}

/**
 * Whose the words on this device are: a cloud copy's, or nobody's yet. They are unsettled where a backup or another
 * account has had a hand in them, and the learner must then say where they go.
 */
export type SyncLink = CloudCopy | 'unsettled' | null;

export interface Account extends CloudCopy {
  /** A learner who is leaving has signed out, and the token is kept only until the server has been told. */
  state: 'active' | 'expired' | 'leaving';
  /** A wipe of the cloud copy that the server has yet to acknowledge. */
  wipe: { id: string; askedAt: number } | null;
}

export function isSignedIn(account: Account | null): account is Account {
  return account !== null && account.state !== 'leaving';
}

export function isLinkedTo(link: SyncLink, copy: CloudCopy): boolean {
  return link !== 'unsettled' && link?.email === copy.email && link.generation === copy.generation;
}

/** Whether what happens to this device's words will reach the account that is signed in. */
export function isInStep({ account, syncLink }: { account: Account | null; syncLink: SyncLink }): boolean {
  return isSignedIn(account) && isLinkedTo(syncLink, account);
}

export type SyncStatus = { phase: 'syncing' | 'synced' | 'paused' } | { phase: 'failed'; error: unknown };

export const useSyncStatus = create<SyncStatus>(() => ({ phase: 'syncing' }));
