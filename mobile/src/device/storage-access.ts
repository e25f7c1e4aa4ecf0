export type StorageObstacle = 'insecure' | 'other-tab';

/** What keeps the database from being opened here. Only a browser has such obstacles. */
export async function claimStorage(): Promise<StorageObstacle | null> {
  return null;
}

/** Asks a browser not to evict the data when space runs low. A phone never does. */
export async function keepStorage(): Promise<void> {}
