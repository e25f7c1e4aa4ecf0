import type { EnrichedWord } from '@vocab/core/api/ai';
import type { Card } from '@vocab/core/card';
import { keepingEdits } from '@vocab/core/card-merge';
import { headwordFault } from '@vocab/core/headword';
import type { Word } from '@vocab/core/records';

import type { EnrichedContent } from '@/storage/enrichment-queue';

export function cardOf({
  headword: _headword,
  status: _status,
  source: _source,
  suggestions: _suggestions,
  ...card
}: EnrichedWord): Card {
  return card;
}

/** What a word becomes on the server's answer, or on none once the retries are spent. */
export function contentAfter(word: Word, answer: EnrichedWord | undefined): EnrichedContent {
  const { id, card, source } = word;
  if (answer && answer.status !== 'unknown') {
    const enrichStatus = answer.status === 'ready' ? 'done' : 'pending';
    return {
      id,
      card: keepingEdits(cardOf(answer), card, word.edited),
      source: answer.source,
      enrichStatus,
      failure: null,
    };
  }
  // A word that already has a meaning, from a draft or from the learner, is still fit to study.
  if (card.definitions.length > 0) {
    return { id, card, source, enrichStatus: 'done', failure: null };
  }
  const suggestions = answer?.suggestions.filter((suggestion) => headwordFault(suggestion) === null) ?? [];
  return {
    id,
    card,
    source,
    enrichStatus: 'failed',
    failure: { cause: answer ? 'unknown' : 'error', suggestions },
  };
}
