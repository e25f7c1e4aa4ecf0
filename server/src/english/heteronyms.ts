import { arpabetOf } from './cmudict';
import { possibleInflections } from './inflections';
import { wordnetClasses } from './wordnet';
import type { WordClass } from './words';

/** Words whose vowel follows the sense: the sound of the commonest verb, then that of the commonest other use. */
const BY_SENSE = new Map<string, [verb: string, other: string]>([
  ['bass', ['B EY1 S', 'B EY1 S']],
  ['bow', ['B AW1', 'B OW1']],
  ['bows', ['B AW1 Z', 'B OW1 Z']],
  ['bowed', ['B AW1 D', 'B OW1 D']],
  ['bowing', ['B AW1 IH0 NG', 'B OW1 IH0 NG']],
  ['does', ['D AH1 Z', 'D AH1 Z']],
  ['dove', ['D OW1 V', 'D AH1 V']],
  ['lead', ['L IY1 D', 'L IY1 D']],
  ['leads', ['L IY1 D Z', 'L IY1 D Z']],
  ['leading', ['L IY1 D IH0 NG', 'L IY1 D IH0 NG']],
  ['live', ['L IH1 V', 'L AY1 V']],
  ['lives', ['L IH1 V Z', 'L AY1 V Z']],
  ['lived', ['L IH1 V D', 'L IH1 V D']],
  ['minute', ['M IH1 N AH0 T', 'M IH1 N AH0 T']],
  ['read', ['R IY1 D', 'R IY1 D']],
  ['reading', ['R IY1 D IH0 NG', 'R IY1 D IH0 NG']],
  ['resume', ['R IH0 Z UW1 M', 'R EH1 Z AH0 M EY2']],
  ['row', ['R OW1', 'R OW1']],
  ['sow', ['S OW1', 'S AW1']],
  ['tear', ['T EH1 R', 'T IH1 R']],
  ['tears', ['T EH1 R Z', 'T IH1 R Z']],
  ['tearing', ['T EH1 R IH0 NG', 'T EH1 R IH0 NG']],
  ['wind', ['W AY1 N D', 'W IH1 N D']],
  ['winds', ['W AY1 N D Z', 'W IH1 N D Z']],
  ['winding', ['W AY1 N D IH0 NG', 'W AY1 N D IH0 NG']],
  ['wound', ['W AW1 N D', 'W UW1 N D']],
]);

/** Ways in which a verb's sound differs from its noun's or adjective's, each as [spelling, the verb's sound]. */
const VERB_SOUNDS: [RegExp, RegExp][] = [
  [/ates?$/, /EY\d T( S)?$/],
  [/(use|ose)s?$/, /Z( [AI]H0 Z)?$/],
  [/ments?$/, /EH\d N T( S)?$/],
  // The verb is stressed later: a REcord, to reCORD.
  [/./, /^\D*[02].*1/],
];

function isVerbAndMore(word: string): boolean {
  const plurals = possibleInflections(word).filter(({ name }) => name === 'plural');
  return [word, ...plurals.map(({ base }) => base)].some((lemma) => {
    const classes = wordnetClasses(lemma);
    return classes.has('verb') && classes.size > 1;
  });
}

/** The ARPAbet of a lower-case word as the given class, since CMUdict's first entry is often the other one. */
export function arpabetAs(word: string, wordClass: WordClass | null): string | undefined {
  const isVerb = wordClass === 'verb';
  const listed = BY_SENSE.get(word);
  if (listed) {
    return listed[isVerb ? 0 : 1];
  }
  const variants = arpabetOf(word);
  if (variants.length < 2 || wordClass === null || !isVerbAndMore(word)) {
    return variants[0];
  }
  for (const [spelling, verbSound] of VERB_SOUNDS) {
    const fitting = variants.filter((variant) => verbSound.test(variant) === isVerb);
    if (spelling.test(word) && fitting.length > 0 && fitting.length < variants.length) {
      return fitting[0];
    }
  }
  return variants[0];
}
