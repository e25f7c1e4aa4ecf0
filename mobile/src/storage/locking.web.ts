// Only one tab can open the file. Told so, SQLite stops checking it before each query and making a new journal for
// each commit. The size limit empties the journal at each commit, so that deleted text doesn't stay in it.
export const LOCKING_PRAGMAS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_size_limit = 0;';
