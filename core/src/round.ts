import type { Progress } from './schedule';

export const ROUND_SIZE = 30;
const CARDS_BEFORE_A_MISS_RETURNS = 3;

export interface RoundAnswer<Word> {
  before: Word;
  after: Word;
  correct: boolean;
}

/** The cards left once the first has been answered. */
export function queueAfter<Word>(queue: Word[], answer: RoundAnswer<Word>): Word[] {
  const rest = queue.slice(1);
  if (!answer.correct) {
    rest.splice(CARDS_BEFORE_A_MISS_RETURNS, 0, answer.after);
  }
  return rest;
}

export function summariseRound<Word extends Progress & { id: string }>(answers: RoundAnswer<Word>[]) {
  const wordsOf = (chosen: RoundAnswer<Word>[]) => [
    ...new Map(chosen.map(({ after }) => [after.id, after])).values(),
  ];
  return {
    answered: answers.length,
    correct: answers.filter((answer) => answer.correct).length,
    missed: wordsOf(answers.filter((answer) => !answer.correct)),
    mastered: wordsOf(answers.filter(mastersWord)),
  };
}

export function mastersWord({ before, after }: RoundAnswer<Progress>): boolean {
  return before.stage !== 'mastered' && after.stage === 'mastered';
}
