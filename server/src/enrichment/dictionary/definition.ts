import { possibleInflections } from '../../english/inflections';
import { isOffensive } from '../../english/offensive';
import { americanSpelling, isSpelledRight } from '../../english/spelling';
import { isFormOf } from '../../english/usage';
import { linkedSynsets, type Synset, taggedCount, type WordnetSense } from '../../english/wordnet';
import { wordsOf } from '../../english/words';
import { circularWord } from '../card-checks';
import { registerOf } from './senses';

const MAX_EASY_LENGTH = 6;
const FAMILIAR_COUNT = 3;

function isHard(word: string): boolean {
  const bases = [word, ...possibleInflections(word).map(({ base }) => base)];
  return (
    word.length > MAX_EASY_LENGTH &&
    !/^(some|any|with|every)/.test(word) &&
    !bases.some((base) => taggedCount(base) > 0)
  );
}

const hardWordCount = (text: string) => wordsOf(text).filter(isHard).length;

/** The gloss's wordings, without examples, asides and taxonomy. */
function clausesOf({ gloss }: Synset): string[] {
  const [meaning = ''] = gloss.split(/[;:,]? *"/);
  return meaning
    .replace(/\s*\([^)]*\)/g, '')
    .replace(/^a member of the (genus|family) \w+/, 'a living thing')
    .replace(
      / (of|in|belonging to|constituting) the (\w+ )?(genus|genera|family|order|class) [A-Z]\w+( (and|or) [A-Z]\w+)?/g,
      '',
    )
    .replace(/^any of (several|various|numerous|many) /, 'one of the ')
    .replaceAll('`', "'")
    .split(';')
    .map((clause) => clause.trim())
    .filter((clause) => clause !== '');
}

/** Other words for the sense that are safe to teach, the most familiar first. */
export function synonymsOf(lemma: string, sense: WordnetSense): string[] {
  const { synset } = sense;
  if (registerOf(sense) === 'offensive') {
    return [];
  }
  const polite = synset.words.filter(
    (_, index) => registerOf({ ...sense, position: index + 1 }) !== 'offensive',
  );
  const isSatellite =
    synset.wordClass === 'adjective' && !synset.pointers.some(({ symbol }) => symbol === '!');
  const heads = isSatellite ? linkedSynsets(synset, '&').flatMap(({ words }) => words.slice(0, 1)) : [];
  const stem = lemma.toLowerCase().slice(0, 5);
  return [...new Set([...polite, ...heads].map(americanSpelling))]
    .filter((word) => word === word.toLowerCase() && word.length > 2 && !word.includes(stem))
    .filter((word) => wordsOf(word).every(isSpelledRight) && !isOffensive(word))
    .map((word) => ({ word, count: taggedCount(word, synset.wordClass) }))
    .sort((a, b) => b.count - a.count)
    .map(({ word }) => word);
}

/** The meaning of the word that a circular gloss leans on: happy, for "in a happy manner". */
function explainStem(stem: string, sense: WordnetSense): string | null {
  for (const synset of ['\\', '+', '='].flatMap((symbol) => linkedSynsets(sense.synset, symbol))) {
    const word = synset.words.find((linked) => isFormOf(stem, linked, [synset.wordClass]));
    const [meaning] = clausesOf(synset);
    if (word && meaning) {
      return `${word}: ${meaning}`;
    }
  }
  return null;
}

function meaningOf(lemma: string, sense: WordnetSense): string {
  const { wordClass, gloss } = sense.synset;
  const clauses = clausesOf(sense.synset);
  const first = clauses[0] ?? gloss;
  const circularIn = (clause: string) => circularWord(lemma, `(${wordClass}) ${clause}`);
  const synonyms = synonymsOf(lemma, sense).filter((word) => !circularIn(word));

  // A noun's later clauses are asides ("often cultivated"); those of other words are rewordings.
  const [plainest] = (wordClass === 'noun' ? [first] : clauses)
    .filter(
      (clause, index) =>
        index === 0 || !/^(often|usually|especially|used|also|as|not|of|sometimes|-)/.test(clause),
    )
    .filter((clause) => !circularIn(clause))
    .sort((a, b) => Math.sign(hardWordCount(a)) - Math.sign(hardWordCount(b)));
  if (plainest !== undefined) {
    const familiar = synonyms.find((word) => taggedCount(word, wordClass) >= FAMILIAR_COUNT);
    const needsHelp = familiar && hardWordCount(plainest) > 0 && !plainest.includes(familiar);
    return needsHelp ? `${familiar}; ${plainest}` : plainest;
  }
  if (synonyms.length > 0) {
    return synonyms.slice(0, 2).join(' or ');
  }
  const stem = circularIn(first);
  const explanation = stem && stem !== lemma && explainStem(stem, sense);
  return explanation ? `${first} (${explanation})` : first;
}

export function definitionOf(lemma: string, sense: WordnetSense): string {
  const { wordClass } = sense.synset;
  const register = registerOf(sense);
  const meaning = meaningOf(lemma, sense);
  const to = wordClass === 'verb' && !meaning.startsWith('to ') ? 'to ' : '';
  const partOfSpeech = wordClass === 'verb' && lemma.includes(' ') ? 'phrasal verb' : wordClass;
  return `(${partOfSpeech}) ${register ? `${register}: ` : ''}${to}${meaning}`;
}
