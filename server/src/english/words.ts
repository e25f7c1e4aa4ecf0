export type WordClass = 'noun' | 'verb' | 'adjective' | 'adverb';

export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** The lower-case, unaccented words of a text. A hyphen separates words; an inner apostrophe does not. */
export function wordsOf(text: string): string[] {
  return (
    withoutAccents(text)
      .toLowerCase()
      .match(/[a-z]+(?:'[a-z]+)*/g) ?? []
  );
}

/** The same for café and cafe, and for e-mail, e mail and email. */
export function lettersOf(text: string): string {
  return wordsOf(text).join('');
}

const PLACEHOLDER = /^(sb|sth|smb|smth|somebody|someone|something|oneself|yourself|one's|your)('s)?$/;

/** Whether a word of a phrase stands for whatever the speaker puts there, as in "take sb's side". */
export function isPlaceholder(word: string): boolean {
  return PLACEHOLDER.test(word);
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
