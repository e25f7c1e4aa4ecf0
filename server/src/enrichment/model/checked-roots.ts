import { CLASSICAL_ROOTS, PREFIXES, SUFFIXES } from '../../english/word-parts';
import { linkedWords, wordFamily, wordnetSenses } from '../../english/wordnet';
import { lettersOf, wordsOf } from '../../english/words';
import type { Answer } from './prompt';

/** Whether the parts spell the word, allowing for the letters that joins drop, change, double or add. */
function spells(word: string, parts: string[]): boolean {
  const joint = (part: string) =>
    `${part.replace(/(?<=.)e$/, 'e?').replace(/y$/, '[yi]')}${part.at(-1)}?[eio]?`;
  return new RegExp(`^${parts.map(joint).join('')}$`).test(word);
}

/** Words that WordNet ties to this one or defines it with: tooth and brush for toothbrush, but not car for carpet. */
function wordsBehind(word: string): Set<string> {
  const senses = wordnetSenses(word);
  return new Set([
    ...wordFamily(word),
    ...senses.flatMap((sense) => linkedWords(sense, ['!'])),
    ...senses.flatMap(({ synset }) => wordsOf(synset.gloss.split('"')[0] ?? '')),
  ]);
}

/**
 * The model's split as a card's roots, or null unless the parts spell the word and each is known.
 * The meanings shown are the tables', since a false origin is worse than none.
 */
export function checkedRoots(headword: string, claimed: Answer['parts']): string | null {
  const word = lettersOf(headword);
  const parts = claimed.map(({ part, meaning }) => ({ part: lettersOf(part), meaning: wordsOf(meaning) }));
  const spellings = parts.map(({ part }) => part);
  if (parts.length < 2 || spellings.includes('') || !spells(word, spellings)) {
    return null;
  }
  const behind = wordsBehind(word);
  const cores = parts.map(({ part, meaning }) => {
    const root = CLASSICAL_ROOTS.get(part) ?? CLASSICAL_ROOTS.get(part.replace(/e$/, ''));
    if (root && wordsOf(root).some((known) => meaning.some((said) => said.startsWith(known)))) {
      return `${part} (${root})`;
    }
    return part.length > 2 && behind.has(part) ? part : null;
  });
  const firstCore = cores.findIndex((core) => core !== null);
  const described = spellings.map((part, index) => {
    const [affix, meaning] =
      index < firstCore ? [`${part}-`, PREFIXES.get(part)] : [`-${part}`, SUFFIXES.get(part)];
    return cores[index] ?? (meaning && `${affix} (${meaning})`);
  });
  return firstCore >= 0 && described.every(Boolean) ? described.join(' + ') : null;
}
