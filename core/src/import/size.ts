import { MAX_IMPORT_BYTES } from '../limits';
import { TOO_LARGE_TEXT } from './unreadable-list-error';

// Time goes by the number of entries, not by bytes. A real list reaches the byte limit before either of these.
const MOST_LINES = 300_000;
const MOST_CELLS = 600_000;
const LINE = /[^\s\u0085][^\n-\r\u0085\u2028\u2029]*/;
const CELL = /[^\s\u0085,;|，；、•][^\t-\r\u0085\u2028\u2029,;|，；、•]*/;
const TOO_MANY_TEXT =
  'This list has more than 300,000 lines or 600,000 cells. Split it into smaller parts and import them one at a time.';

function hasTooManyBytes(text: string): boolean {
  let bytes = text.length;
  for (let index = 0; index < text.length && bytes <= MAX_IMPORT_BYTES; index += 1) {
    const unit = text.charCodeAt(index);
    // U+FFFD stands for a single undecodable byte, and each half of a surrogate pair for two.
    if (unit >= 0x80 && unit !== 0xfffd) {
      bytes += unit < 0x800 || (unit >= 0xd800 && unit < 0xe000) ? 1 : 2;
    }
  }
  return bytes > MAX_IMPORT_BYTES;
}

function hasMoreThan(most: number, pattern: RegExp, text: string): boolean {
  const next = new RegExp(pattern, 'g');
  let count = 0;
  while (count <= most && next.test(text)) {
    count += 1;
  }
  return count > most;
}

/** Which limit the text is past, in words for the learner, or null. */
export function sizeFault(text: string): string | null {
  if (hasTooManyBytes(text)) {
    return TOO_LARGE_TEXT;
  }
  return hasMoreThan(MOST_LINES, LINE, text) || hasMoreThan(MOST_CELLS, CELL, text) ? TOO_MANY_TEXT : null;
}
