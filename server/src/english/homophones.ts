import { MAX_CARD_ITEMS } from '@vocab/core/limits';

import { arpabetOf, spellingsOf } from './cmudict';
import { arpabetToIpa } from './ipa';
import { SAID_DIFFERENTLY } from './pronounce';
import { americanSpelling, britishSpelling, isSpelledRight } from './spelling';
import { withoutAccents } from './words';

const CONTRACTION = /^(it|who|he|she|there|here|let)'s$/;

const unstressed = (ipa: string) => ipa.replace(/[ˈˌ]/g, '');

/** Other spellings of a lower-case word as it is said in `ipa`: reed for read, but not red. */
export function homophonesOf(word: string, ipa: string | null): string[] {
  const american = americanSpelling(word);
  const british = britishSpelling(word);
  const variants = SAID_DIFFERENTLY.has(british) ? [] : [american, british, withoutAccents(word)];
  const alike = arpabetOf(american)
    .filter((arpabet) => ipa !== null && unstressed(arpabetToIpa(arpabet)) === unstressed(ipa))
    .flatMap(spellingsOf)
    .filter((other) => !other.endsWith("'s") || CONTRACTION.test(other))
    // Most of CMUdict is surnames.
    .filter((other) => /^i('\w+)?$/.test(other) || (/^[a-z']+$/.test(other) && isSpelledRight(other)));
  return [...new Set([...variants, ...alike])].filter((other) => other !== word).slice(0, MAX_CARD_ITEMS);
}
