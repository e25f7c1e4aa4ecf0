import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { RoundSource } from '@/services/review';
import { createRound } from '@/services/review-round';

import { showFailure } from './notices';

export type Round = ReturnType<typeof useRound>;

export function useRound(source: RoundSource) {
  const [round] = useState(() => createRound(source));
  const [loadFailed, setLoadFailed] = useState(false);
  useEffect(() => {
    if (!loadFailed) {
      round.start().catch(() => setLoadFailed(true));
    }
  }, [round, loadFailed]);
  return {
    ...useStore(round.store),
    loadFailed,
    retryLoad: () => setLoadFailed(false),
    reveal: round.reveal,
    start: () => round.start().catch(showFailure),
    answer: (correct: boolean) => round.answer(correct).catch(showFailure),
    undo: () => round.undo().catch(showFailure),
  };
}
