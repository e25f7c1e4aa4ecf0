import type { Word } from '@vocab/core/records';

/** What to say of a word whose card isn't final. */
export function cardStatusText({ enrichStatus, failure }: Word): string | null {
  if (enrichStatus === 'pending') {
    return 'Card pending. It fills in by itself while you are online.';
  }
  if (enrichStatus === 'done') {
    return null;
  }
  return failure?.cause === 'unknown'
    ? 'Not recognised. Check the spelling, or write the meaning yourself.'
    : 'The server could not make this card.';
}
