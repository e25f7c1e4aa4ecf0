import { isOffensive } from '../../english/offensive';
import { usesHeadword } from '../../english/usage';
import { linkedSynsets, linkedWords, type WordnetSense } from '../../english/wordnet';
import type { WordClass } from '../../english/words';
import { type CardText, MAX_RELATED_WORDS, MAX_SENSES } from '../card-checks';
import type { Library } from '../library/library';
import { definitionOf, synonymsOf } from './definition';
import { dictionaryRoots } from './roots';
import { rankedSenses } from './senses';

const DATED =
  /\b(thee|thou|thy|hath|doth|ye|negro(es)?|orientals?|savages|natives|housewi\w+|spinsters?|cripples?|Soviets?)\b/i;
const SUBJECT = /^([A-Z]|(he|she|it|we|you|they|there)\b)/;
const NOUN_AND_VERB = /^(the|his|her|my|our|their|this) .*\b(is|are|was|were|has|had|will|\w{3,}ed)\b/;

/** WordNet's examples belong to the synset, so many use a synonym rather than the word. */
function exampleOf(lemma: string, { synset }: WordnetSense): string | undefined {
  const isSentence = (text: string) => SUBJECT.test(text) || NOUN_AND_VERB.test(text);
  // An example followed by a dash is a quotation, and most of those are centuries old.
  const examples = [...synset.gloss.matchAll(/"([^"]+)"(\s*-)?/g)]
    .flatMap(([, text = '', quoted]) => (quoted ? [] : [text.trim().replaceAll('`', "'")]))
    .filter(
      (text) => usesHeadword(text, lemma, [synset.wordClass]) && !DATED.test(text) && !isOffensive(text),
    );
  const sentence = examples.find(isSentence);
  return sentence
    ? sentence.charAt(0).toUpperCase() + sentence.slice(1).replace(/(?<![.!?])$/, '.')
    : examples[0];
}

function antonymsOf(sense: WordnetSense): string[] {
  const direct = linkedWords(sense, ['!']);
  // Most adjectives have an opposite only through the head of their cluster: arid, dry, wet.
  const throughHead = linkedSynsets(sense.synset, '&').flatMap((synset) =>
    linkedWords({ ...sense, synset, position: 1 }, ['!']),
  );
  return [...new Set(direct.length > 0 ? direct : throughHead)].filter((word) => !isOffensive(word));
}

/** A basic card from WordNet, or null where it has no fitting sense. It never has a mnemonic. */
export function dictionaryCard(
  lemma: string,
  wordClass: WordClass | null,
  library: Library,
): CardText | null {
  const ranked = rankedSenses(lemma, wordClass);
  const [first] = ranked;
  if (!first) {
    return null;
  }
  const word = lemma.toLowerCase();
  const shown = ranked.filter((sense, index) => index < 2 || sense.count > 0).slice(0, MAX_SENSES);
  const senseByDefinition = new Map(shown.map((sense) => [definitionOf(word, sense), sense]));

  // Another card's sentence can be trusted to show the right sense only where there is just one.
  const borrowed = ranked.length === 1 ? library.exampleUsing(word) : undefined;
  const examples = [...senseByDefinition.values()].map((sense) => borrowed ?? exampleOf(word, sense) ?? '');
  // Examples are matched to senses by position, so they stop at the first sense that has none.
  const firstGap = [...examples, ''].indexOf('');

  return {
    definitions: [...senseByDefinition.keys()],
    examples: examples.slice(0, firstGap),
    roots: dictionaryRoots(word),
    mnemonic: null,
    synonyms: synonymsOf(word, first).slice(0, MAX_RELATED_WORDS),
    antonyms: antonymsOf(first).slice(0, MAX_RELATED_WORDS),
  };
}
