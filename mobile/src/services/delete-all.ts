import { clearCachedFiles } from '@/device/files';
import { removeRecords } from '@/storage/all-records';
import { scrubDatabase, write } from '@/storage/database';
import { deleteFile, PRE_MIGRATION_FILE } from '@/storage/files';
import { resetSettings } from '@/storage/settings';

import { refreshMirrors } from './mirrors';

export async function deleteAllData(): Promise<void> {
  await write(async (tx) => {
    await removeRecords(tx.db);
    // The plan is not study data, and the tag lets reminders that can't be removed now be found later.
    await resetSettings(tx, ['proExpiresAt', 'importsThisMonth', 'monthKey', 'reminderTag']);
  });
  await scrubDatabase();
  await deleteFile(PRE_MIGRATION_FILE);
  clearCachedFiles();
  await refreshMirrors();
}
