import type { Word } from '@vocab/core/records';
import { queueAfter } from '@vocab/core/round';
import { createStore } from 'zustand';

import { haptic } from '@/device/haptics';

import { answerWord, loadRound, undoAnswer, type RoundSource, type StoredAnswer } from './review';

interface RoundState {
  /** Null until the cards are loaded. The first is on screen. */
  queue: Word[] | null;
  revealed: boolean;
  /** Each stored answer, with the cards that stood behind its own. */
  history: { answer: StoredAnswer; behind: Word[] }[];
}

/** One sitting with a few cards. Every answer is stored as it is given, so leaving it loses nothing. */
export function createRound(source: RoundSource) {
  const store = createStore<RoundState>(() => ({ queue: null, revealed: false, history: [] }));
  let storing = false;

  /** A tap that comes while the last one is being stored was meant for a card that is on its way out. */
  async function unlessStoring(step: (state: RoundState) => Promise<void>): Promise<void> {
    if (storing) {
      return;
    }
    storing = true;
    try {
      await step(store.getState());
    } finally {
      storing = false;
    }
  }

  return {
    store,
    start: () =>
      unlessStoring(async () =>
        store.setState({ queue: await loadRound(source), revealed: false, history: [] }),
      ),

    reveal(): void {
      if (!store.getState().revealed) {
        haptic('tick');
        store.setState({ revealed: true });
      }
    },

    answer: (correct: boolean) =>
      unlessStoring(async ({ queue, revealed, history }) => {
        if (!queue?.[0] || !revealed) {
          return;
        }
        const behind = queue.slice(1);
        const answer = await answerWord(queue[0], correct);
        if (!answer) {
          store.setState({ queue: behind, revealed: false });
          return;
        }
        haptic(correct ? 'success' : 'warning');
        store.setState({
          queue: queueAfter(queue, answer),
          revealed: false,
          history: [...history, { answer, behind }],
        });
      }),

    undo: () =>
      unlessStoring(async ({ history }) => {
        const last = history.at(-1);
        if (!last) {
          return;
        }
        const word = await undoAnswer(last.answer);
        haptic('tick');
        store.setState({ queue: [word, ...last.behind], revealed: false, history: history.slice(0, -1) });
      }),
  };
}
