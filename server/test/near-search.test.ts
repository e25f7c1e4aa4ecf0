import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { expect, test } from 'vitest';

import { createNearSearch } from '../src/english/near-search';

const word = fc.string({ unit: fc.constantFrom(..."abcdimé '-"), maxLength: 7 });

test('finds just what measuring every word would', () => {
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 30 }),
      word,
      fc.integer({ min: 0, max: 3 }),
      (words, text, edits) => {
        expect(createNearSearch(words)(text, edits)).toEqual(
          words.filter((other) => distance(text, other) <= edits),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
