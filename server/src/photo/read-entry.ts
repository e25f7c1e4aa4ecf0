import { normaliseHeadword } from '@vocab/core/headword';
import { POS_ABBREVIATION, POS_NAME } from '@vocab/core/import/text-kinds';

import type { Token } from './recogniser';
import { isEnglish, respell } from './spell';

export interface PrintedEntry {
  /** The headword, or several with commas between them. */
  head: string;
  /** `english` is in the dictionaries, `clear` is not but was read with confidence. */
  quality: 'english' | 'clear' | 'unsure';
  /** Whether a number or bullet stood before it. */
  marked: boolean;
  rest: Token[];
}

const SURE = 80;
const GLUED_MARKER =
  /^(?:[^A-Za-z]{0,2}\d{1,4}[.,):]+|\d{1,4}(?=[a-z]{4})|[•*«»+·|‘'"“_.-]{1,2})(?=[A-Za-z]{2})/;
const MISREAD_MARKER =
  /^(?:[^A-Za-z]*|[A-Za-z]{0,2}\d[\dA-Za-z]?[.,)]*|\(?[A-Za-z]{1,2}[.,)]|[eo]{1,2}|[b-zB-HJ-Z])$/;
const GRAMMAR = new RegExp(`^(?:(?:${POS_ABBREVIATION})[.,]|(?:n|v|vt|vi|adj|adv)$)`);
const ONLY_GRAMMAR = new RegExp(`^(?:${POS_NAME}|${POS_ABBREVIATION})$`);
const WORD_THEN_REST = /^([A-Za-zÀ-ÿ](?:[A-Za-zÀ-ÿ]|['-](?=[A-Za-z])|[015|!](?=[a-z]))*)(.*)$/;

export function isGrammarLabel({ head }: PrintedEntry): boolean {
  return ONLY_GRAMMAR.test(head);
}

function partsOf(token: Token): { word: string; tail: string } {
  const [, word = '', tail = ''] = WORD_THEN_REST.exec(normaliseHeadword(token.text)) ?? [];
  return { word, tail };
}

/** Drops the number or bullet, however it was read, and any speck before it. */
function afterMarker(tokens: Token[]): Token[] {
  const start = tokens.findIndex((token, index) => {
    const speck = token.text.length <= 3 && token.confidence < 60 && !isEnglish(token.text);
    const misread = MISREAD_MARKER.test(token.text);
    const beforeNumber = token.text.length <= 2 && /^\d+[.)]/.test(tokens[index + 1]?.text ?? '');
    return GLUED_MARKER.test(token.text) || !(misread || speck || beforeNumber);
  });
  const [first, ...others] = start < 0 ? [] : tokens.slice(start);
  return first ? [{ ...first, text: first.text.replace(GLUED_MARKER, '') }, ...others] : [];
}

/** Whether a token carries the phrase on. A script that the recogniser can't read comes out as unsure capitals. */
function continuesPhrase(token: Token, first: string): boolean {
  const { word, tail } = partsOf(token);
  const capitalOutOfPlace =
    /^[A-Z]/.test(word) && (token.confidence < 90 || (/^[a-z]/.test(first) && word.length < 4));
  const cleanEnd = /^(?:$|[,;:.*/[(—–])/.test(tail) || token.confidence >= SURE;
  return (
    isEnglish(word) &&
    !GRAMMAR.test(token.text) &&
    !capitalOutOfPlace &&
    cleanEnd &&
    token.confidence >= (tail ? 30 : 55)
  );
}

function readFirstWord(token: Token): Pick<PrintedEntry, 'head' | 'quality'> {
  const { word } = partsOf(token);
  const inCapitals = word === word.toUpperCase() && token.confidence >= SURE && isEnglish(word.toLowerCase());
  if (inCapitals || (isEnglish(word) && (word.length > 3 || token.confidence >= 40))) {
    return { head: word, quality: 'english' };
  }
  const lowered = word.length > 4 && isEnglish(word.toLowerCase()) ? word.toLowerCase() : null;
  const respelled = token.confidence < 90 ? (respell(word) ?? lowered) : null;
  if (respelled !== null) {
    return { head: respelled, quality: 'english' };
  }
  return { head: word, quality: token.confidence >= SURE && word.length > 2 ? 'clear' : 'unsure' };
}

/** Parts a printed line into its headword and the rest. Null where it opens with nothing like a word. */
export function readEntry(line: Token[], unit: number): PrintedEntry | null {
  const tokens = afterMarker(line);
  const [first] = tokens;
  if (!first || partsOf(first).word === '') {
    return null;
  }
  const opening = readFirstWord(first);
  let head = opening.head;
  let last = first;
  let taken = 1;
  for (const token of tokens.slice(1)) {
    const { tail } = partsOf(last);
    const listed =
      /^[,;]$/.test(tail) &&
      token.confidence >= SURE &&
      partsOf(token).word.length > 2 &&
      !GRAMMAR.test(token.text);
    const joined = tail === '' && token.left - last.right < 1.3 * unit;
    if (!listed && !((joined || tail === ',') && continuesPhrase(token, head))) {
      break;
    }
    head += `${tail} ${partsOf(token).word}`;
    last = token;
    taken += 1;
  }
  const { tail } = partsOf(last);
  const rest = [...(/^[,;.*]?$/.test(tail) ? [] : [{ ...last, text: tail }]), ...tokens.slice(taken)];
  return { head, quality: opening.quality, marked: first.text !== line[0]?.text, rest };
}
