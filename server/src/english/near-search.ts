import { distance } from 'fastest-levenshtein';

/** One bit for each letter that the text holds. */
function letterBits(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) {
    bits |= 1 << (text.charCodeAt(at) % 32);
  }
  return bits;
}

function hasAtMost(count: number, bits: number): boolean {
  let left = bits;
  for (let cleared = 0; cleared < count; cleared++) {
    left &= left - 1;
  }
  return left === 0;
}

/** Finds the words within some edits of a text, in the order given. */
export function createNearSearch(words: string[]): (text: string, edits: number) => string[] {
  const bitsOfWords = Int32Array.from(words, letterBits);
  return (text, edits) => {
    const bits = letterBits(text);
    return words.filter((word, index) => {
      const other = bitsOfWords[index] ?? 0;
      // Each letter that only one side has takes an edit, which rules out most words before the costly distance.
      return (
        hasAtMost(edits, bits & ~other) &&
        hasAtMost(edits, other & ~bits) &&
        Math.abs(word.length - text.length) <= edits &&
        distance(text, word) <= edits
      );
    });
  };
}
