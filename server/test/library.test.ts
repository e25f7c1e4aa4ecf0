import { describe, expect, test } from 'vitest';

import { headwordOfLine, libraryPaths, readCardFile } from '../src/enrichment/library/card-file';
import { libraryFaults } from '../src/enrichment/library/library-checks';

describe('the card library', () => {
  const files = libraryPaths().map(readCardFile);
  const headwords = files.flatMap((file) => file.lines.map(headwordOfLine));

  test('every card passes every check', () => {
    expect(libraryFaults(files)).toEqual([]);
  });

  test('holds 12,000 cards, 600 of them phrases', () => {
    expect(headwords.length).toBeGreaterThanOrEqual(12_000);
    expect(headwords.filter((headword) => headword.includes(' ')).length).toBeGreaterThanOrEqual(600);
  });
});
