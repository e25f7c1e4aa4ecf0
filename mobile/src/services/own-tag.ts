import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { useSettings } from '@/state/settings';
import { write } from '@/storage/database';
import { storeSettings } from '@/storage/settings';

/** What this device marks its reminders and daily event with. It is stored before anything carries it. */
export function ownTag(): Promise<string> {
  return write(async (tx) => {
    const reminderTag = useSettings.getState().reminderTag ?? newId().slice(-8);
    await storeSettings(tx, { reminderTag }, now().at);
    return reminderTag;
  });
}
