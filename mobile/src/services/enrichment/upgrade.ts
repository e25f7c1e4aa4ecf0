import { askHealth } from '@/api/ai';
import { now } from '@/device/clock';
import { useSettings } from '@/state/settings';
import { signal } from '@/state/signals';
import { read, write } from '@/storage/database';
import { hasBasicCards, requeueBasic } from '@/storage/enrichment-queue';
import { storeSettings } from '@/storage/settings';

/** Asks again for dictionary cards once the server has a newer library, and daily while it has a model. */
export async function upgradeBasicCards(): Promise<void> {
  if (!(await read(hasBasicCards))) {
    return;
  }
  const { library, model } = await askHealth();
  const { at, day } = now();
  const cardOffer = model ? `${library} ${day}` : library;
  const previous = useSettings.getState().cardOffer;
  if (cardOffer === previous) {
    return;
  }
  await write(async (tx) => {
    // With no earlier offer, the cards have only just come from this one.
    if (previous !== null) {
      await requeueBasic(tx.db);
    }
    await storeSettings(tx, { cardOffer }, at);
  });
  signal('cards-wanted');
}
