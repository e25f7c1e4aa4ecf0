import { create } from 'zustand';

/** One life of one account's cloud copy. */
export interface CloudCopy {
  email: string;
  generation: number;
}

export interface Account extends CloudCopy {
  /** A learner who is leaving has signed out, and the token is kept only until the server has been told. */
  state: 'active' | 'expired' | 'leaving';
  /** The id of a wipe of the cloud copy that the server has yet to acknowledge. */
  wipe: string | null;
}

export function isSignedIn(account: Account | null): account is Account {
  return account !== null && account.state !== 'leaving';
}

export function sameCopy(one: CloudCopy | null, other: CloudCopy): boolean {
  return one?.email === other.email && one.generation === other.generation;
}

export type SyncStatus = { phase: 'syncing' | 'synced' | 'paused' } | { phase: 'failed'; error: unknown };

export const useSyncStatus = create<SyncStatus>(() => ({ phase: 'syncing' }));
