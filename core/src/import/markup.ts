import { decodeHTMLStrict } from 'entities/decode';

// Every repetition in this folder's patterns is bounded or anchored, so that no line costs more than its length.
const BLOCK_TAG = /<\/?(?:br|div|p|li|ul|ol|hr|h[1-6]|table|tr|td)\b[^<>]{0,400}>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|em|strong|span|font|img|su[bp]|small|big|mark|code|center)\b[^<>]{0,400}>|\[sound:[^[\]]{0,200}\]/gi;
const LINK =
  /\[([^[\]]{1,100})\]\((?:#|\.{0,2}\/|\w{2,10}:|[\w%-]{1,80}\.\w)[^()\s]{0,400}\)|\[\[([^[\]]{1,100})\]\]/g;
const BOLD_THEN_PHRASE = /^(\*\*[^*]{1,60}\*\*) +(?=[A-Za-z]+ [A-Za-z])/;
const EMPHASIS = /(\*{1,3}|_{1,3}|`|==|~~)([^\s*_`=~](?:[^*_`=~]{0,200}[^\s*_`=~])?)\1/g;
const QUOTED = /^["“«「]([^"“”«»「」]+)["”»」]$|^['‘](.*[A-Za-z])['’]$/;

const DIGITS = '[0-9０-９]{1,5}';
const NUMBER = [
  // A time in a video's description.
  '\\d{1,2}(?::\\d\\d){1,2}(?= [A-Za-z]{3})',
  `[(（[【]${DIGITS}[)）\\]】]\\.?`,
  `(?:#|[Nn]o\\. ?)?${DIGITS}(?:\\.${DIGITS}){0,2}(?: ?[.)．）、:：](?![0-9])|/(?: |(?=[A-Za-z]{3}))| ?[-–—] |(?=\\s))`,
  // Not n or v, which are parts of speech, nor "a." before another script, which marks an adjective.
  '\\(?(?:[a-mo-uw-z]|[ivx]{2,4})\\)(?=\\s)',
  '(?:[a-mo-uw-z]|i{2,3}|iv|vii|viii|ix)\\.(?=\\s[A-Za-z]+$)',
  '[①-⒛❶-➓]|(?:\\d\\ufe0f?\\u20e3){1,3}',
].join('|');
const BULLET = [
  '\\[[ xX✓]?\\](?=\\s+[^\\s])',
  '[-–—+>|*·•‣⁃※\\u2190-\\u21ff\\u25a0-\\u27bf\\u2b00-\\u2bff\\ue000-\\uf8ff・]\\ufe0f?(?=\\s)',
  '[·•‣⁃※\\u25a0-\\u27bf\\ue000-\\uf8ff・]\\ufe0f?',
  '[\\ud83c-\\ud83e][\\udc00-\\udfff]\\ufe0f?',
  'o(?=\\t)',
].join('|');
const MARKERS = new RegExp(`^(?:(?:${NUMBER}|${BULLET})\\s{0,8}){1,4}(?=\\S)`);
const NUMBERED = new RegExp(`^(?:${NUMBER})`);

/** Text without HTML or Markdown. A line break inside it becomes a tab, which ends a headword. */
export function withoutMarkup(text: string): string {
  const trimmed = text.trim();
  if (!/[<&*_`=~[]/.test(trimmed)) {
    return trimmed;
  }
  return decodeHTMLStrict(trimmed.replace(BLOCK_TAG, '\t').replace(INLINE_TAG, ''))
    .replace(LINK, '$1$2')
    .replace(EMPHASIS, '$2')
    .trim();
}

/** What is left of a line or cell without its numbering, bullets and markup. */
export function plainText(text: string): string {
  const unmarked = text.trim().replace(MARKERS, '').replace(BOLD_THEN_PHRASE, '$1\t');
  return withoutMarkup(unmarked).replace(MARKERS, '');
}

export function isNumbered(text: string): boolean {
  return NUMBERED.test(text.trim());
}

export function unquoted(text: string): string {
  return QUOTED.test(text) ? text.replace(QUOTED, '$1$2') : text;
}
