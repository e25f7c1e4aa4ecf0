import { wordSet } from './words';

const SOUNDS = new Map(
  `AA:ɑ AE:æ AH:ʌ AO:ɔ AW:aʊ AY:aɪ EH:ɛ ER:ɝ EY:eɪ IH:ɪ IY:i OW:oʊ OY:ɔɪ UH:ʊ UW:u AH0:ə ER0:ɚ
  B:b CH:tʃ D:d DH:ð F:f G:ɡ HH:h JH:dʒ K:k L:l M:m N:n NG:ŋ P:p R:r S:s SH:ʃ T:t TH:θ V:v W:w Y:j Z:z ZH:ʒ`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

/** The consonant clusters that can begin an English syllable. */
const CLUSTERS = wordSet(`
  pl pr pj bl br bj tr tw dr dw kl kr kw kj ɡl ɡr ɡw ɡj fl fr fj vj θr θw ʃr hj hw mj
  sp st sk sf sm sn sl sw spl spr spj str skr skw skj skl`);

const PHONEME = [...SOUNDS.values()].sort((a, b) => b.length - a.length).join('|');
const IPA_WORD = `(?:[ˈˌ]?(?:${PHONEME}))+`;
const WELL_FORMED = new RegExp(`^${IPA_WORD}(?: ${IPA_WORD})*$`);
const VOWEL = /aʊ|aɪ|eɪ|oʊ|ɔɪ|[ɑæʌɔɛɝɪiʊuəɚ]/g;

const isVowel = (phone: string) => /\d$/.test(phone);
const soundOf = (phone: string) => SOUNDS.get(phone) ?? SOUNDS.get(phone.slice(0, -1)) ?? '';

function onsetLength(consonants: string[]): number {
  const cluster = [3, 2].find(
    (size) => size <= consonants.length && CLUSTERS.has(consonants.slice(-size).join('')),
  );
  return cluster ?? (consonants.length > 0 && consonants.at(-1) !== 'ŋ' ? 1 : 0);
}

/** Each stress mark goes before the longest onset. */
function partToIpa(part: string[], marksStress: boolean): string {
  // The r of "arrive" begins the stressed syllable.
  const phones = part
    .join(' ')
    .replace(/ER0 (?=\w\w[12])/g, 'AH0 R ')
    .split(' ');
  let ipa = '';
  let consonants: string[] = [];
  for (const phone of phones) {
    if (!isVowel(phone)) {
      consonants.push(soundOf(phone));
      continue;
    }
    const mark = marksStress ? (['', 'ˈ', 'ˌ'][Number(phone.at(-1))] ?? '') : '';
    const split = ipa === '' ? 0 : consonants.length - onsetLength(consonants);
    ipa += consonants.slice(0, split).join('') + mark + consonants.slice(split).join('') + soundOf(phone);
    consonants = [];
  }
  return ipa + consonants.join('');
}

/** One word of CMUdict's ARPAbet as IPA. No syllable reaches across `join`, where a compound's second part begins. */
export function arpabetToIpa(arpabet: string, join: number | null = null): string {
  // CMUdict gives a stray secondary stress to some final -y, and to the first syllable of words like "innate".
  const phones = arpabet
    .replace(/(?<=1.*)IY2$/, 'IY0')
    .replace(/^IH2(?=\D+1)/, 'IH0')
    .split(' ');
  const marksStress = phones.filter(isVowel).length > 1;
  const parts = join === null ? [phones] : [phones.slice(0, join), phones.slice(join)];
  return parts.map((part) => partToIpa(part, marksStress)).join('');
}

/** Why text is not IPA in the library's notation, or null when it is. */
export function ipaFault(ipa: string): string | null {
  if (!WELL_FORMED.test(ipa)) {
    const stray = new Set(ipa.replace(new RegExp(`${PHONEME}|[ˈˌ ]`, 'g'), ''));
    return stray.size > 0
      ? `has symbols outside US notation: ${[...stray].join(' ')}`
      : 'has a stray mark or space';
  }
  const isLong = ipa.split(' ').some((word) => (word.match(VOWEL) ?? []).length > 1);
  return isLong && !ipa.includes('ˈ') ? 'has no primary stress' : null;
}
