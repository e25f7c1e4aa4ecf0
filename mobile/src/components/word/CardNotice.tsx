import type { Word } from '@vocab/core/records';

import { Notice } from '@/components/ui/Notice';

import { cardStatusText } from './card-status';
import { CardFixes } from './CardFixes';

export function CardNotice({ word }: { word: Word }) {
  const status = cardStatusText(word);
  if (!status) {
    return null;
  }
  return (
    <Notice text={status} problem={word.enrichStatus === 'failed'}>
      <CardFixes word={word} />
    </Notice>
  );
}
