import { createHash } from 'node:crypto';

import { headwordKey } from '@vocab/core/headword';

import { createNearSearch } from '../../english/near-search';
import { isPlaceholder, wordsOf } from '../../english/words';
import { type CardFile, headwordOfLine, type LibraryCard, parseCardLine } from './card-file';

/** What is left of a headword without its accents, hyphens, spaces and placeholders. */
function skeletonOf(text: string): string {
  const words = wordsOf(text);
  return (words.length > 1 ? words.filter((word) => !isPlaceholder(word)) : words).join('');
}

function addTo(index: Map<string, string[]>, key: string, line: string): void {
  index.set(key, [...(index.get(key) ?? []), line]);
}

const parsed = (lines: string[] = []) => lines.flatMap((line) => parseCardLine(line) ?? []);

/** The cards that ship with the server. They are kept as lines, and parsed when asked for. */
export class Library {
  /** Changes whenever a card does. */
  readonly version: string;
  readonly keys: string[];
  readonly keysNear: (key: string, edits: number) => string[];
  private readonly byKey = new Map<string, string[]>();
  private readonly bySkeleton = new Map<string, string[]>();
  private readonly exampleByWord = new Map<string, string>();

  constructor(files: CardFile[]) {
    const hash = createHash('sha256');
    const lines = files.flatMap((file) => file.lines);
    for (const line of lines) {
      const headword = headwordOfLine(line);
      hash.update(line);
      addTo(this.byKey, headwordKey(headword), line);
      addTo(this.bySkeleton, skeletonOf(headword), line);
    }
    for (const example of parsed(lines).flatMap((card) => card.examples)) {
      for (const word of example.match(/\b[a-z]{4,}\b/g) ?? []) {
        this.exampleByWord.set(word, example);
      }
    }
    this.version = hash.digest('hex').slice(0, 12);
    this.keys = [...this.byKey.keys()];
    this.keysNear = createNearSearch(this.keys);
  }

  has(key: string): boolean {
    return this.byKey.has(key);
  }

  /** The cards spelled like this in any case: first the exact one (May), then the lower-case one (may). */
  cardsFor(headword: string): LibraryCard[] {
    const key = headwordKey(headword);
    const closeness = (card: LibraryCard) =>
      2 * Number(card.headword === headword) + Number(card.headword === key);
    return parsed(this.byKey.get(key)).sort((a, b) => closeness(b) - closeness(a));
  }

  /** The cards that differ from this only in accents, hyphens, spaces or placeholders. */
  cardsResembling(text: string): LibraryCard[] {
    return parsed(this.bySkeleton.get(skeletonOf(text)));
  }

  /** A sentence from any card that happens to use the word. */
  exampleUsing(word: string): string | undefined {
    return this.exampleByWord.get(word);
  }
}
