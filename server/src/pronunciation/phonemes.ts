import type { Phoneme } from '@vocab/core/api/fields';

/** Other notations, which a learner may have typed into the card, as the library writes them. */
const RESPELLINGS: [RegExp, string][] = [
  [/g/g, 'ɡ'],
  [/ɹ/g, 'r'],
  [/ɾ/g, 't'],
  [/ɫ/g, 'l'],
  [/ʧ/g, 'tʃ'],
  [/ʤ/g, 'dʒ'],
  [/ɒ/g, 'ɑ'],
  [/[əo]ʊ|əu|o(?![ɪʊ])/g, 'oʊ'],
  [/e(?!ɪ)/g, 'ɛ'],
  [/ɜː?r?/g, 'ɝ'],
];
const SYMBOL = /aʊ|aɪ|eɪ|oʊ|ɔɪ|tʃ|dʒ|\p{Ll}|\p{Lo}/gu;

/** Pairs that dictionaries write either way, and that a transcript can't tell apart. */
const ALIKE = new Set(['əʌ', 'ʌə', 'əɪ', 'ɪə', 'ɚɝ', 'ɝɚ', 'əɚ', 'ɚə', 'ɚr', 'rɚ']);
const VOWEL = /^[aeiouɑæʌɔɛɝɪʊəɚ]/;

export function phonemesOf(ipa: string): string[] {
  // Where a card lists several pronunciations, the first is the one that it teaches.
  const first = /[^/[\],;]*\p{L}[^/[\],;]*/u.exec(ipa.toLowerCase())?.[0] ?? '';
  const plain = first.replace(/\p{M}/gu, '');
  return RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), plain).match(SYMBOL) ?? [];
}

const matches = (expected: string, heard: string) => expected === heard || ALIKE.has(expected + heard);

/** A vowel is likelier to have been said as another vowel than as a consonant. */
function swapCost(expected: string, heard: string): number {
  if (matches(expected, heard)) {
    return expected === heard ? 0 : 0.25;
  }
  return VOWEL.test(expected) === VOWEL.test(heard) ? 1 : 1.5;
}

/** Marks each expected phoneme by whether the cheapest alignment pairs it with its like among those heard. */
export function alignPhonemes(expected: string[], heard: string[]): Phoneme[] {
  const width = heard.length + 1;
  const costs = new Float32Array((expected.length + 1) * width);
  const cost = (row: number, column: number) => costs[row * width + column] ?? 0;
  const paired = (row: number, column: number) =>
    cost(row + 1, column + 1) + swapCost(expected[row] ?? '', heard[column] ?? '');

  for (let row = expected.length; row >= 0; row--) {
    for (let column = heard.length; column >= 0; column--) {
      costs[row * width + column] =
        row === expected.length || column === heard.length
          ? expected.length - row + heard.length - column
          : Math.min(paired(row, column), cost(row + 1, column) + 1, cost(row, column + 1) + 1);
    }
  }

  let column = 0;
  return expected.map((symbol, row) => {
    for (; column < heard.length; column++) {
      if (cost(row, column) === paired(row, column)) {
        return { symbol, ok: matches(symbol, heard[column++] ?? '') };
      }
      if (cost(row, column) === cost(row + 1, column) + 1) {
        break;
      }
    }
    return { symbol, ok: false };
  });
}
