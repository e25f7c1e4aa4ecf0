import americanDictionary from 'dictionary-en';
import britishDictionary from 'dictionary-en-gb';
import nspell from 'nspell';

import { withoutEnding } from './inflections';
import { wordnetClasses } from './wordnet';
import { isPlaceholder, withoutAccents, wordsOf } from './words';

function speller({ aff, dic }: typeof americanDictionary) {
  return nspell(Buffer.from(aff), Buffer.from(dic));
}

const american = speller(americanDictionary);
const british = speller(britishDictionary);

/** British and American letters, which count only where the British word is not also American (tour is not tor). */
const PATTERNS = `our/or is/iz ys/yz re/er red/ered ring/ering ence/ense ll/l l/ll ae/e oe/e ogue/og mme/m oul/ol
  sulph/sulf scept/skept`;
/** Whole words, with any ending. */
const PAIRS = `grey/gray cheque/check chequer/checker tyre/tire kerb/curb plough/plow pyjama/pajama storey/story
  aluminium/aluminum aeroplane/airplane jewellery/jewelry manoeuvre/maneuver moustache/mustache cosy/cozy gaol/jail
  draught/draft practise/practice practised/practiced practising/practicing judgement/judgment ageing/aging
  artefact/artifact speciality/specialty acknowledgement/acknowledgment catalogue/catalog analogue/analog
  dialogue/dialog doughnut/donut axe/ax omelette/omelet yoghurt/yogurt chilli/chili theatre/theater
  glamour/glamor programme/program mum/mom maths/math whisky/whiskey enquire/inquire enquiry/inquiry`;

const pairsOf = (table: string) => table.split(/\s+/).map((pair) => pair.split('/') as [string, string]);
const patterns = pairsOf(PATTERNS);
const wholeWords = pairsOf(PAIRS).flatMap(([uk, us]) =>
  ['', 's', 'ed', 'ing', 'ish']
    .filter((ending) => ending === '' || british.correct(uk + ending))
    .map((ending): [string, string] => [uk + ending, us + ending]),
);
const swapped = (pairs: [string, string][]) => pairs.map(([uk, us]): [string, string] => [us, uk]);
const americanByBritish = new Map(wholeWords);
const britishByAmerican = new Map(swapped(wholeWords));
const reversePatterns = swapped(patterns);

function respellings(word: string, rules: [string, string][]): string[] {
  const results: string[] = [];
  for (const [from, to] of rules) {
    for (let at = word.indexOf(from); at >= 0; at = word.indexOf(from, at + 1)) {
      results.push(word.slice(0, at) + to + word.slice(at + from.length));
    }
  }
  return results;
}

const isOnlyBritish = (word: string) => british.correct(word) && !american.correct(word);

function americanWord(word: string): string {
  const listed = americanByBritish.get(word);
  if (listed !== undefined || !isOnlyBritish(word)) {
    return listed ?? word;
  }
  const once = respellings(word, patterns);
  const twice = once.flatMap((respelled) => respellings(respelled, patterns));
  return [...once, ...twice].find((candidate) => american.correct(candidate)) ?? word;
}

function britishWord(word: string): string {
  return (
    britishByAmerican.get(word) ??
    respellings(word, reversePatterns).find(
      (other) => isOnlyBritish(other) && americanWord(other) === word,
    ) ??
    word
  );
}

/** Takes lower-case text, and returns it unchanged where the two spellings agree. */
export const americanSpelling = (text: string) => text.replace(/[a-z]+/g, americanWord);
export const britishSpelling = (text: string) => text.replace(/[a-z]+/g, britishWord);

/** Whether the spelling dictionaries hold the word in this case: Paris, but not paris. */
export function isSpelledRight(word: string): boolean {
  return american.correct(word) || british.correct(word);
}

const isListed = (entry: string) => isSpelledRight(entry.toUpperCase()) || wordnetClasses(entry).size > 0;

/** No word list holds every word that the freest affixes make: unaffordable, fawningly. */
function isFreelyDerived(word: string): boolean {
  const stems = [
    ...['ly', 'ness'].flatMap((ending) => withoutEnding(word, ending)),
    word.replace(/bly$/, 'ble'),
    word.replace(/ically$/, 'ic'),
    word.replace(/^(un|non|dis)/, ''),
  ];
  const describes = (stem: string) =>
    wordnetClasses(stem).has('adjective') ||
    wordnetClasses(stem).has('adverb') ||
    (/(ed|ing|able|ive|al)$/.test(stem) && isSpelledRight(stem));
  return (
    stems.some(describes) ||
    wordnetClasses(word.replace(/^(un|dis|re|mis|over|under)/, '')).has('verb') ||
    wordnetClasses(word.replace(/like$/, '')).has('noun')
  );
}

/** Whether a word, or each word of a phrase, is in a spelling dictionary or in WordNet, or plainly made from one. */
export function isRealWord(text: string): boolean {
  const words = wordsOf(text);
  if (words.length === 0) {
    return false;
  }
  return (
    words.every((word) => isListed(word) || isPlaceholder(word) || isFreelyDerived(word)) ||
    isListed(withoutAccents(text)) ||
    isListed(words.join(''))
  );
}
