import { not, sql } from 'drizzle-orm';

import { DEFAULT_SETTINGS, useSettings, type Settings } from '@/state/settings';

import { among, insertRows } from './bulk';
import type { Db, Tx } from './database';
import { settings } from './schema';

interface StoredSetting {
  id: string;
  value: unknown;
  updatedAt: number;
}

async function storedSettings(db: Db): Promise<Settings> {
  const rows = await db.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.key, row.value])) };
}

export async function loadSettings(db: Db): Promise<void> {
  useSettings.setState(await storedSettings(db), true);
}

function putSettings(db: Db, rows: StoredSetting[]): Promise<void> {
  return insertRows(
    db,
    settings,
    rows.map(({ id, value, updatedAt }) => ({ key: id, value: JSON.stringify(value), updatedAt })),
    sql`ON CONFLICT DO UPDATE SET value = excluded.value, updated_at = excluded.updated_at`,
  );
}

export async function storeSettings(tx: Tx, patch: Partial<Settings>, at: number): Promise<void> {
  const updatedAt = tx.stamp(at);
  await putSettings(
    tx.db,
    Object.entries(patch).map(([id, value]) => ({ id, value, updatedAt })),
  );
  tx.afterCommit(() => useSettings.setState(patch));
}

/** Takes each of another device's settings unless this one's is later. */
export async function mergeSettings(tx: Tx, incoming: StoredSetting[]): Promise<void> {
  if (incoming.length === 0) {
    return;
  }
  const own = await tx.db.select().from(settings);
  const taken = incoming.filter(
    ({ id, updatedAt }) => !own.some((row) => row.key === id && row.updatedAt > updatedAt),
  );
  await putSettings(tx.db, taken);
  taken.forEach(({ updatedAt }) => tx.observeStamp(updatedAt));
  tx.afterCommit(() => useSettings.setState(Object.fromEntries(taken.map(({ id, value }) => [id, value]))));
}

/** Lets any other device's version of these win. */
export async function backdateSettings(db: Db, keys: (keyof Settings)[]): Promise<void> {
  await db.update(settings).set({ updatedAt: 0 }).where(among(settings.key, keys));
}

export async function resetSettings(tx: Tx, keep: (keyof Settings)[]): Promise<void> {
  await tx.db.delete(settings).where(not(among(settings.key, keep)));
  const remaining = await storedSettings(tx.db);
  tx.afterCommit(() => useSettings.setState(remaining, true));
}
