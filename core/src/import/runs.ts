import { plainText } from './markup';
import { splitGloss, type Split } from './split-gloss';
import { FOREIGN_LETTER, isHeadword, isPlainlyGloss } from './text-kinds';

const RUN_SEPARATOR = /[,;，；、•]| · /;
const NEXT_NUMBER = /\s(?=\d{1,4}[.)、] ?[A-Za-z])/;
const END_OF_FOREIGN_GLOSS = new RegExp(`([${FOREIGN_LETTER}][)）]?)[\\s,;，；、]{1,4}(?=[A-Za-z]{3})`, 'g');
/** The "and" and the full stop of "oak, elm, and ash." */
const SERIES_END = /^ and (?!so |then|yet|all)|(?<=[a-z]{3})(?<!\b(?:sth|etc))[.。]$/g;
/** Only the full stop tells "oak, elm, ash and fir." from "bread, milk, salt and pepper". */
const UNPUNCTUATED_AND = /(, \w{1,30}, \w{1,30}) and( \w{1,30}\.)$/;
const PAIR_START = "[A-Za-z][A-Za-z' -]{0,40}?(?: [-–—] | ?= ?)";
const OPENS_PAIR = new RegExp(`^${PAIR_START}`);
const NEXT_PAIR = new RegExp(`[,;] (?=${PAIR_START})`);
const MOST_WORDS_SHARING_A_NOTE = 3;

/** "1. oak 2. elm 3. ash" */
function numberedItems(source: string): string[] | null {
  if (!NEXT_NUMBER.test(source)) {
    return null;
  }
  const items = source.trim().split(NEXT_NUMBER);
  const numbers = items.map((item) => parseInt(item, 10));
  const rising = numbers.every((number, index) => number > (numbers[index - 1] ?? -1));
  return items.length > 1 && rising ? items.map(plainText) : null;
}

/** "oak 橡树, elm 榆树" */
function translatedItems(text: string): string[] | null {
  if (text.search(END_OF_FOREIGN_GLOSS) < 0) {
    return null;
  }
  const items = text.replace(END_OF_FOREIGN_GLOSS, '$1\n').split('\n');
  const isPair = (item: string) => {
    const { head, note } = splitGloss(item);
    const word = head.replace(/[,，]$/, '');
    return (
      isHeadword(word) && !/^s(?:b|th)\b/.test(word) && !isPlainlyGloss(word) && /^[^A-Za-z]+$/.test(note)
    );
  };
  return items.length > 1 && items.every(isPair) ? items : null;
}

/** "oak - roble, elm - olmo, ash - fresno". A part with no dash is one more meaning of the word before it. */
function pairedItems(text: string): string[] | null {
  const items = text.split(NEXT_PAIR);
  return items.length > 2 && items.every((item) => OPENS_PAIR.test(item)) ? items : null;
}

/** "oak / elm / ash / fir". Fewer are likelier to be the forms of one word. */
function slashedItems(text: string): string[] | null {
  const items = text.split(' / ');
  return items.length > 3 && items.every(isHeadword) ? items : null;
}

/** The items of a line that holds several, parted by something other than commas. */
export function itemsOnLine(source: string, text: string): string[] {
  return numberedItems(source) ?? translatedItems(text) ?? pairedItems(text) ?? slashedItems(text) ?? [text];
}

/** The words of a run such as "oak, elm (tree); ash". A closing note covers a few words, or else the last. */
export function wordsInRun({ head, note }: Split): Split[] {
  if (!RUN_SEPARATOR.test(head)) {
    return [{ head, note }];
  }
  const parts = head
    .replace(UNPUNCTUATED_AND, '$1,$2')
    .split(RUN_SEPARATOR)
    .filter((part) => part.trim() !== '');
  if (parts.length === 0) {
    return [{ head, note }];
  }
  return parts.map((part, index) => {
    const closesSeries = index > 1 && index === parts.length - 1;
    const own = splitGloss(plainText(closesSeries ? part.replace(SERIES_END, '') : part));
    const covered = parts.length <= MOST_WORDS_SHARING_A_NOTE || index === parts.length - 1;
    return { head: own.head, note: covered ? `${own.note} ${note}` : own.note };
  });
}
