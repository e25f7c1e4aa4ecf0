import type { Candidate } from './candidates';
import { SKIPPED } from './headings';
import type { Row } from './rows';

/** Under this first line nothing is guessed: each line is a word, then perhaps a tab and its note. */
export const VERBATIM_HEADING = '# One word per line, exactly as written';

export function verbatimCandidates(rows: Row[]): Candidate[] {
  return rows.map(({ line, source }, index) => {
    const [text = '', ...notes] = source.trim().split('\t');
    return { line, text, notes, skip: index === 0 ? SKIPPED.setting : undefined };
  });
}
