// With a write-ahead log, taking a lock for each transaction costs next to nothing.
export const LOCKING_PRAGMAS = '';
