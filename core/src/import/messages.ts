// What a chat, an email, a form or an e-reader puts around the words.
import { SKIPPED } from './headings';
import { rewritten, type Row } from './rows';

const STAMP = '[^[\\]:]{0,24}\\d[:.]\\d\\d(?::\\d\\d)?(?: ?[AaPp]\\.? ?[Mm]\\.?)?';
const SENDER = '[^:：[\\]]{1,30}[:：] ';
const CHAT_PREFIX = new RegExp(
  `^(?:\\[${STAMP}(?:, [\\d./-]{3,10})?\\] ${SENDER}|(?=\\d)${STAMP} - ${SENDER}|\\[[^[\\]]{1,30}\\] \\[${STAMP}\\] )`,
);
const GREETING = /^[> ]{0,4}(?:Hi|Hello|Hey|Dear|Good (?:morning|afternoon|evening)) [A-Za-z. ]{1,30},$/;
const SIGN_OFF = /^[> ]{0,4}[A-Z][a-z]+(?: [A-Za-z]+){0,3},$/;
const FORM_FIELD = /^(?:Name|Class|Date|Teacher|Student|From|To|Cc|Sent|Subject|Created|Tags|Status): /;
const CLIPPING = /^- Your (?:Highlight|Note|Bookmark) .{0,200}Added on /;
const HIGHLIGHT = /^(?:Highlight ?\(\w{3,8}\)|Note|Bookmark) - .{0,120}(?:Page|Location) \d/;
const MOST_ROWS_AT_AN_END = 8;

const follows = (row: Row | undefined, above: Row | undefined) => row?.line === (above?.line ?? NaN) + 1;

/** The greeting with all above it, and the sign-off with all below. */
function letterEnds(rows: Row[]): Row[] {
  const greeting = rows.slice(0, MOST_ROWS_AT_AN_END).findIndex(({ source }) => GREETING.test(source.trim()));
  // "Good morning everyone," may also open a list of phrases that each end in a comma.
  if (greeting < 0 || rows[greeting + 1]?.source.trim().endsWith(',')) {
    return [];
  }
  const last = rows.slice(greeting + 1).slice(-MOST_ROWS_AT_AN_END);
  const signOff = last.findIndex(
    ({ source }, index) =>
      SIGN_OFF.test(source.trim()) && /^[> ]{0,4}[A-Z][^,]*$/.test(last[index + 1]?.source ?? ''),
  );
  return [...rows.slice(0, greeting + 1), ...(signOff < 0 ? [] : last.slice(signOff))];
}

/** "Name:" and "Date:" are words to learn too, so a form counts only where it stands apart and is filled in. */
function formFields(rows: Row[]): Row[] {
  const top = rows.slice(0, MOST_ROWS_AT_AN_END);
  const fields = top.filter(({ source }) => FORM_FIELD.test(source));
  const others = top.filter((row) => !fields.includes(row));
  const isForm =
    fields.some(({ source }) => /\d|@|___/.test(source)) &&
    (fields.length > 1 || fields.some(({ source }) => source.includes('___'))) &&
    !others.some((row) => fields.some((field) => follows(row, field)));
  return isForm ? fields : [];
}

/** Kindle says where each highlight is: under the book's title in its clippings, and after a cover in a notebook. */
function kindleLines(rows: Row[]): Row[] {
  const isClipping = (row: Row | undefined) => CLIPPING.test(row?.source ?? '');
  const cover = rows.slice(0, MOST_ROWS_AT_AN_END).findIndex(({ source }) => HIGHLIGHT.test(source));
  return rows.filter(
    (row, index) =>
      index < cover || HIGHLIGHT.test(row.source) || isClipping(row) || isClipping(rows[index + 1]),
  );
}

/** Takes the time and the sender off each chat message, as a bullet is taken off, and skips the rest of the wrapping. */
export function markWrapping(lines: Row[]): Row[] {
  const wrapping = new Set([...letterEnds(lines), ...formFields(lines), ...kindleLines(lines)]);
  return lines.map((row) => {
    const message = row.source.replace(CHAT_PREFIX, '');
    if (wrapping.has(row)) {
      return { ...row, skip: SKIPPED.remark };
    }
    return message === row.source || message.trim() === '' ? row : rewritten(row, message);
  });
}
