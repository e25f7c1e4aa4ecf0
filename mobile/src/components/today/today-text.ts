import { counted, relativeDay } from '@vocab/core/wording';

import type { Today } from '@/services/today';

/** When the learner is next needed, for any screen that has nothing left to show today. */
export function nextReviewText({ nextReview, day, unseen }: Today): string {
  if (nextReview) {
    return `Your next review is ${relativeDay(nextReview.day, day)}: ${counted(nextReview.words, 'word')}.`;
  }
  return unseen > 0 ? 'Reviews begin the day after you learn a word.' : 'Import a list to learn more words.';
}
