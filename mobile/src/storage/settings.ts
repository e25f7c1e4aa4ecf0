import { not, sql } from 'drizzle-orm';

import { DEFAULT_SETTINGS, useSettings, type Settings } from '@/state/settings';

import { among, insertRows } from './bulk';
import type { Db, Tx } from './database';
import { settings } from './schema';

async function storedSettings(db: Db): Promise<Settings> {
  const rows = await db.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.key, row.value])) };
}

export async function loadSettings(db: Db): Promise<void> {
  useSettings.setState(await storedSettings(db), true);
}

export async function storeSettings(tx: Tx, patch: Partial<Settings>, at: number): Promise<void> {
  const updatedAt = tx.stamp(at);
  await insertRows(
    tx.db,
    settings,
    Object.entries(patch).map(([key, value]) => ({ key, value: JSON.stringify(value), updatedAt })),
    sql`ON CONFLICT DO UPDATE SET value = excluded.value, updated_at = excluded.updated_at`,
  );
  tx.afterCommit(() => useSettings.setState(patch));
}

export async function resetSettings(tx: Tx, keep: (keyof Settings)[]): Promise<void> {
  await tx.db.delete(settings).where(not(among(settings.key, keep)));
  const remaining = await storedSettings(tx.db);
  tx.afterCommit(() => useSettings.setState(remaining, true));
}
