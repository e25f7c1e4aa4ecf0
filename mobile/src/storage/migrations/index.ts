import { firstRelease } from './001-first-release';
import { outbox } from './002-outbox';
import { keysByList } from './003-keys-by-list';

/** A database's `user_version` is the number of these that it has run. A released one is never edited. */
export const MIGRATIONS = [firstRelease, outbox, keysByList];
