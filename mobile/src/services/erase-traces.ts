import { clearCachedFiles } from '@/device/files';
import { scrubDatabase } from '@/storage/database';
import { deleteFile, PRE_MIGRATION_FILE } from '@/storage/files';

import { refreshMirrors } from './mirrors';

/** After every record has been removed, clears the other places where the learner's words could be read. */
export async function eraseTraces(): Promise<void> {
  await scrubDatabase();
  await deleteFile(PRE_MIGRATION_FILE);
  clearCachedFiles();
  await refreshMirrors();
}
