import { claimStorage, type StorageObstacle } from '@/device/storage-access';
import { closeDatabase, openDatabase, read } from '@/storage/database';
import { DATABASE_FILE, deleteFile } from '@/storage/files';
import { NewerDatabaseError } from '@/storage/migrate';
import { loadSettings } from '@/storage/settings';

export { onCommit } from '@/storage/database';

export type StartupFault = StorageObstacle | 'newer' | 'unreadable';

/** Opens the learner's data. Data that can't be read is reported and left exactly as it is. */
export async function openLearnerData(): Promise<StartupFault | null> {
  try {
    const obstacle = await claimStorage();
    if (!obstacle) {
      await openDatabase();
      await read(loadSettings);
    }
    return obstacle;
  } catch (error) {
    return error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
  }
}

/** Only ever at the learner's word. */
export async function discardUnreadableData(): Promise<void> {
  await closeDatabase();
  await deleteFile(DATABASE_FILE);
  await openDatabase();
}
