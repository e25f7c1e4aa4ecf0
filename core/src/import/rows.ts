/** A line, or a table row, on its way to becoming entries. */
export interface Row {
  line: number;
  /** As the learner wrote it. */
  source: string;
  /** The part that holds the word. */
  text: string;
  /** What stood in the other columns. */
  beside?: string;
  /** Why the row holds no word, where the shape of the list already shows that. */
  skip?: string;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const UNSEEN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ODD_SPACE = /[\x01-\x08\x0e-\x1f\x7f-\xa0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
// An Arabic keyboard has its own comma and semicolon.
const ARABIC_COMMA = /([A-Za-z] ?)[،؛]/g;
const SAMPLE_SIZE = 300;

/** The non-blank lines. Runs of spaces shrink to two, which keeps the gaps and bounds every later pattern. */
export function splitRows(text: string): Row[] {
  const rows: Row[] = [];
  const lines = text
    .replace(UNSEEN, '')
    .replace(ARABIC_COMMA, '$1,')
    .replace(/\0/g, '\ufffd')
    .split(LINE_BREAK);
  lines.forEach((raw, index) => {
    const source = raw.replace(ODD_SPACE, ' ').replace(/ {3,}/g, '  ');
    if (source.trim() !== '') {
      rows.push({ line: index + 1, source, text: source });
    }
  });
  return rows;
}

export function rewritten({ line }: Row, source: string): Row {
  return { line, source, text: source };
}

/** Enough of a list to judge its shape by. */
export function sample<T>(items: T[]): T[] {
  return items.slice(0, SAMPLE_SIZE);
}

/** The fraction of the items that pass, or 0 where there are none. */
export function share<T>(items: T[], passes: (item: T, index: number) => boolean): number {
  return items.length === 0 ? 0 : items.filter(passes).length / items.length;
}
