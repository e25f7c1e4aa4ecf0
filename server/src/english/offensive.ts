import { cuss } from 'cuss';

import { wordSet, wordsOf } from './words';

const SURELY_PROFANE = 2;

/** `cuss` rates these as surely profane, but their everyday sense is harmless, or no worse than blunt. */
const HARMLESS = wordSet(`
  beanbag bung chug chunky clansman clanswoman cockfight cocky cumquat dipstick dope dumb faeces flange hobo idiot
  jig jigger kumquat loser lowlife muff niggle niggling nip pansy pollock prick puke rigger scallywag sexed slave
  slaves smut sooty spit spunky squinty stringer stupid sucker tang tinker triplex vomit welfare whiz yank`);

/** `cuss` rates these as doubtful, but a learner who picks one up from a card will give offence. */
const CRUDE = wordSet(`
  bastard bitch boob boobs clit cock dick dyke fag fart horny kraut nigga nigger pussy shit spastic tit tits turd`);

const ratings = new Map(Object.entries(cuss));

export function isOffensive(text: string): boolean {
  const words = wordsOf(text);
  return [...words, words.join(' ')].some(
    (word) => CRUDE.has(word) || (ratings.get(word) === SURELY_PROFANE && !HARMLESS.has(word)),
  );
}
