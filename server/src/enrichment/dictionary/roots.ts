import { withoutEnding } from '../../english/inflections';
import { SUFFIXES } from '../../english/word-parts';
import { linkedWords, wordFamily, wordnetSenses } from '../../english/wordnet';

const NEGATIVE_PREFIX = /^(un|in|im|il|ir|dis|non)-?(.+)$/;

/** Splits a word only where WordNet ties it to its base: spelling alone would give car + pet and moth + er. */
export function dictionaryRoots(word: string): string | null {
  const opposites = wordnetSenses(word).flatMap((sense) => linkedWords(sense, ['!']));
  const [, prefix, rest = ''] = NEGATIVE_PREFIX.exec(word) ?? [];
  if (opposites.includes(rest)) {
    return `${prefix}- (not, the opposite of) + ${rest}`;
  }
  const family = wordFamily(word);
  const splits = [...SUFFIXES].flatMap(([suffix, meaning]) =>
    withoutEnding(word, suffix)
      .filter((base) => family.includes(base))
      .map((base) => ({ base, text: `${base} + -${suffix} (${meaning})` })),
  );
  return splits.sort((a, b) => b.base.length - a.base.length)[0]?.text ?? null;
}
