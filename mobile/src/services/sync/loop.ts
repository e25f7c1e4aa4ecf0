// When to sync: at launch, soon after a change, and at intervals while the app is open.
import { backoffMs } from '@vocab/core/backoff';

import { ReplyError } from '@/api/http';
import { useSettings } from '@/state/settings';
import { useSyncStatus } from '@/state/sync';
import { onCommit, read } from '@/storage/database';
import { hasUnsent } from '@/storage/outbox';

import { exchange } from './exchange';

/** Together these keep well inside the 30 s in which a change must reach another device. */
const PUSH_DELAY_MS = 2000;
const PULL_EVERY_MS = 15_000;
const WAITS = { synced: PULL_EVERY_MS, paused: 300_000, idle: Infinity };

export function startSync() {
  let state: 'waiting' | 'running' | 'stopped' = 'waiting';
  let failures = 0;
  let dueAt = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Brings the next exchange forward, and never puts it off. */
  function runWithin(delay: number): void {
    dueAt = Math.min(dueAt, Date.now() + delay);
    if (state === 'waiting' && dueAt !== Infinity) {
      clearTimeout(timer);
      timer = setTimeout(run, Math.min(delay, dueAt - Date.now()));
    }
  }

  /** Returns the wait before the next one. */
  async function exchangeOnce(): Promise<number> {
    try {
      const outcome = await exchange();
      failures = 0;
      useSyncStatus.setState({ phase: outcome === 'idle' ? 'syncing' : outcome }, true);
      return WAITS[outcome];
    } catch (error) {
      useSyncStatus.setState({ phase: 'failed', error }, true);
      const asked = error instanceof ReplyError ? error.retryAfterMs : null;
      return Math.max(asked ?? 0, backoffMs(++failures, 2000, 120_000));
    }
  }

  async function run(): Promise<void> {
    state = 'running';
    dueAt = Infinity;
    const wait = await exchangeOnce();
    if (state === 'running') {
      state = 'waiting';
      runWithin(wait);
    }
  }

  async function pushSoon(): Promise<void> {
    // Only while sync is working: a change must not cut a back-off or a pause short.
    const working = state === 'running' || useSyncStatus.getState().phase === 'synced';
    if (working && failures === 0 && (await read(hasUnsent))) {
      useSyncStatus.setState({ phase: 'syncing' }, true);
      runWithin(PUSH_DELAY_MS);
    }
  }

  const stops = [
    onCommit(() => void pushSoon().catch(() => undefined)),
    useSettings.subscribe((settings, before) => {
      if ((['account', 'syncLink', 'proExpiresAt'] as const).some((key) => settings[key] !== before[key])) {
        useSyncStatus.setState({ phase: 'syncing' }, true);
        runWithin(0);
      }
    }),
  ];

  return {
    wake: () => runWithin(0),
    stop(): void {
      state = 'stopped';
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    },
  };
}
