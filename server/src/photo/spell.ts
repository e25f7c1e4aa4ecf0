import { isRealWord, isSpelledRight } from '../english/spelling';

/** What the recogniser takes letters for, as read/printed. */
const MISREADINGS =
  'l/i i/l I/l 1/l 1/i |/l !/l 0/o 5/s rn/m m/rn m/in in/m cl/d c/e e/c o/a a/o e/o o/e h/b b/h n/u u/n v/y t/f f/t l/t t/l i/t i/j g/q q/g vv/w'
    .split(' ')
    .map((pair) => pair.split('/') as [string, string]);

/** Stricter than the dictionaries, which also list single letters and abbreviations that any scrap might match. */
export function isEnglish(word: string): boolean {
  if (!/^[A-Za-zÀ-ÿ][a-zà-ÿ]*(?:['-][A-Za-zà-ÿ]+)*$/.test(word)) {
    return false;
  }
  if (word.length <= 2) {
    return (
      /^(?:a|I|a[mnst]|b[ey]|[dgnst]o|[hmw]e|hi|i[fnst]|my|o[fhnrx]|u[ps]|sb)$/i.test(word) && word !== 'i'
    );
  }
  return word.length <= 4 ? isSpelledRight(word) || /^sth$|^sb's$/.test(word) : isRealWord(word);
}

/** The one English word that a single misread letter would explain, if there is just one. */
export function respell(word: string): string | null {
  const found = new Set<string>();
  for (const [read, printed] of word.length >= 4 && word.length <= 30 ? MISREADINGS : []) {
    for (let at = word.indexOf(read); at >= 0; at = word.indexOf(read, at + 1)) {
      found.add(word.slice(0, at) + printed + word.slice(at + read.length));
    }
  }
  const [only, another] = [...found].filter((candidate) => isEnglish(candidate) && isSpelledRight(candidate));
  return another === undefined ? (only ?? null) : null;
}
