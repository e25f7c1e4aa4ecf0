import { dictionary } from 'cmu-pronouncing-dictionary';

const withoutComment = (text: string) => (text.includes('#') ? text.replace(/ #.*/, '') : text);

function entry(key: string): string | undefined {
  // "constructor" is a word, and a property of every object.
  return Object.hasOwn(dictionary, key) ? withoutComment(dictionary[key] ?? '') : undefined;
}

/** Each way to say a lower-case word, in ARPAbet, in CMUdict's order. */
export function arpabetOf(word: string): string[] {
  const variants: string[] = [];
  for (let next = entry(word); next !== undefined; next = entry(`${word}(${variants.length + 1})`)) {
    variants.push(next);
  }
  return variants;
}

let spellingsBySound: Map<string, string[]> | undefined;

/** Builds the index behind `spellingsOf`, which takes long enough that a server does it before it listens. */
export function indexSounds(): Map<string, string[]> {
  if (!spellingsBySound) {
    spellingsBySound = new Map();
    for (const key of Object.keys(dictionary)) {
      const sound = withoutComment(dictionary[key] ?? '');
      const word = key.endsWith(')') ? key.slice(0, key.indexOf('(')) : key;
      spellingsBySound.set(sound, spellingsBySound.get(sound)?.concat(word) ?? [word]);
    }
  }
  return spellingsBySound;
}

export function spellingsOf(arpabet: string): string[] {
  return indexSounds().get(arpabet) ?? [];
}
