import { arpabetOf } from './cmudict';
import { isSpelledRight } from './spelling';

/** Before p, t or k, or said as z, the s of dis- and mis- joins the next syllable: mistake, disease. */
const PREFIX = /^(un|non|[dm]is(?![ptckq]|ease|aster))/;
const PART = /^([a-z]{3,}|in|on|up)$/;

const unstressed = (arpabet: string) => arpabet.replace(/\d/g, '');
const soundsOf = (part: string) =>
  PART.test(part) && isSpelledRight(part) ? arpabetOf(part).map(unstressed) : [];

/** A compound stresses its first part, which tells it from a word that only looks like one: port + ray, imp + air. */
function isFirstPart(letters: string, sound: string): boolean {
  return (letters.length > 3 ? /[12]/ : /1/).test(sound) && soundsOf(letters).includes(unstressed(sound));
}

/** How many phones come before the second part of a word that is spelled and said as two: 3 for cat + walk. */
export function joinOf(word: string, arpabet: string): number | null {
  const [phones, whole, prefix] = [arpabet.split(' '), unstressed(arpabet), PREFIX.exec(word)?.[0]];
  for (let at = 2; at < word.length - 1; at++) {
    const tail = soundsOf(word.slice(at)).find((sound) => whole.endsWith(` ${sound}`));
    if (tail) {
      const [letters, head] = [word.slice(0, at).replace(/-$/, ''), phones.slice(0, -tail.split(' ').length)];
      if (letters === prefix || isFirstPart(letters, head.join(' '))) {
        return head.length;
      }
    }
  }
  return null;
}
