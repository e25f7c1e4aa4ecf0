import { setImmediate as yieldToRequests, setTimeout as delay } from 'node:timers/promises';

import type { EnrichedWord } from '@vocab/core/api/ai';
import { EMPTY_CARD } from '@vocab/core/card';
import { headwordFault, headwordKey, normaliseHeadword } from '@vocab/core/headword';
import { LRUCache } from 'lru-cache';

import { isSpelledRight } from '../english/spelling';
import { isPlaceholder, wordsOf } from '../english/words';
import { logFailure } from '../log-failure';
import { cardFor, type Entry, findEntry } from './find-entry';
import type { Library } from './library/library';
import type { LiveModel, Outcome } from './model/live-model';
import { encodeWord } from './reply';
import { suggestionsFor } from './suggestions';

/** What can be said of a headword without the model. */
interface Lookup {
  headword: string;
  /** Under the headword as it was asked. */
  answer: EnrichedWord;
  /** What the model would write a card for. Null for a misspelling, which must never get a meaning. */
  entry: Entry | null;
}

const UNKNOWN: Omit<EnrichedWord, 'headword'> = {
  ...EMPTY_CARD,
  status: 'unknown',
  source: 'dictionary',
  suggestions: [],
};
const REMEMBERED_LOOKUPS = 30_000;
const PREPARED_AT_ONCE = 50;
const LONGEST_TURN_MS = 5;

/** For rightly spelled words that no dictionary here defines, such as most idioms. */
function blankEntry(key: string): Entry | null {
  if (!wordsOf(key).every((word) => isSpelledRight(word) || isPlaceholder(word))) {
    return null;
  }
  return {
    source: 'dictionary',
    card: { ...EMPTY_CARD, headword: key, ipa: null },
    reading: { base: key, relation: null, wordClass: null, soundsLikeBase: true },
  };
}

function withOutcome({ headword, answer, entry }: Lookup, outcome: Outcome | undefined): EnrichedWord {
  if (outcome === 'working') {
    return { ...answer, status: 'working', suggestions: [] };
  }
  if (entry && typeof outcome === 'object') {
    const card = cardFor(headword, entry, outcome);
    return { headword: answer.headword, ...card, status: 'ready', source: 'model', suggestions: [] };
  }
  return answer;
}

/** Answers each headword from the first of the library, the live model and the dictionary that can. */
export class Enricher {
  private readonly lookups = new LRUCache<string, Lookup>({ max: REMEMBERED_LOOKUPS });

  constructor(
    private readonly library: Library,
    private readonly model: LiveModel | null,
  ) {
    this.prepareLibrary().catch((error: unknown) => logFailure('Preparing the library', error));
  }

  async enrich(headwords: string[], fresh = false): Promise<EnrichedWord[]> {
    const lookups: Lookup[] = [];
    let turnBegan = performance.now();
    for (const asked of headwords) {
      const known = this.lookups.get(asked);
      // The dictionary and the spelling search take up to a few milliseconds a word, which others need not wait for.
      if (!known && performance.now() - turnBegan > LONGEST_TURN_MS) {
        await yieldToRequests();
        turnBegan = performance.now();
      }
      lookups.push(known ?? this.lookUp(asked));
    }
    const cardToWrite = ({ entry }: Lookup) =>
      entry && (fresh || entry.source !== 'library') ? entry.card : null;
    const outcomes = await this.model?.ask(
      lookups
        .flatMap((lookup) => cardToWrite(lookup) ?? [])
        .map((card) => ({ headword: headwordKey(card.headword), senses: card.definitions, fresh })),
    );
    return lookups.map((lookup) => {
      const card = cardToWrite(lookup);
      return withOutcome(lookup, card ? outcomes?.get(headwordKey(card.headword)) : undefined);
    });
  }

  /** Works out the library's sounds and homophones between requests, so that neither the start nor a learner waits. */
  private async prepareLibrary(): Promise<void> {
    for (const [index, key] of this.library.keys.entries()) {
      if (index % PREPARED_AT_ONCE === 0) {
        await delay(0, undefined, { ref: false });
      }
      if (!this.lookups.has(key)) {
        encodeWord(this.lookUp(key).answer);
      }
    }
  }

  private lookUp(asked: string): Lookup {
    const headword = normaliseHeadword(asked);
    if (headwordFault(headword) !== null) {
      return { headword, answer: { headword: asked, ...UNKNOWN }, entry: null };
    }
    const key = headwordKey(headword);
    const entry = findEntry(this.library, headword);
    const lookup: Lookup = entry
      ? {
          headword,
          entry,
          answer: {
            headword: asked,
            ...cardFor(headword, entry),
            status: 'ready',
            source: entry.source,
            suggestions: [],
          },
        }
      : {
          headword,
          entry: blankEntry(key),
          answer: { headword: asked, ...UNKNOWN, suggestions: suggestionsFor(this.library, key) },
        };
    this.lookups.set(asked, lookup);
    return lookup;
  }
}
