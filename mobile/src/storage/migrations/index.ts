import { firstRelease } from './001-first-release';

/** A database's `user_version` is the number of these that it has run. A released one is never edited. */
export const MIGRATIONS = [firstRelease];
