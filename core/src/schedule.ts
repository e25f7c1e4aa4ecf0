import { addDays, type Day, type Moment } from './study-day';

export const STAGES = ['new', 'learning', 'mastered'] as const;
export type Stage = (typeof STAGES)[number];

/** The day on which each step falls, counted from the first correct answer. */
export const STEP_DAYS = [1, 2, 4, 7] as const;

export interface Progress {
  stage: Stage;
  /** The step that is due next, 1 to 4, or 0 before a first correct answer. */
  step: number;
  firstCorrectAt: number | null;
  firstCorrectDay: Day | null;
  dueDay: Day | null;
  masteredDay: Day | null;
  lapses: number;
}

export const NEW_PROGRESS: Progress = {
  stage: 'new',
  step: 0,
  firstCorrectAt: null,
  firstCorrectDay: null,
  dueDay: null,
  masteredDay: null,
  lapses: 0,
};

export function progressOf(word: Progress): Progress {
  const { stage, step, firstCorrectAt, firstCorrectDay, dueDay, masteredDay, lapses } = word;
  return { stage, step, firstCorrectAt, firstCorrectDay, dueDay, masteredDay, lapses };
}

export function sameProgress(a: Progress, b: Progress): boolean {
  return JSON.stringify(progressOf(a)) === JSON.stringify(progressOf(b));
}

export function isDue(word: Pick<Progress, 'dueDay'>, today: Day): boolean {
  return word.dueDay !== null && word.dueDay <= today;
}

export function afterAnswer(word: Progress, correct: boolean, now: Moment): Progress {
  const before = progressOf(word);
  if (!correct) {
    return { ...NEW_PROGRESS, stage: 'learning', dueDay: now.day, lapses: before.lapses + 1 };
  }
  if (before.stage !== 'new' && !isDue(before, now.day)) {
    return before;
  }
  const nextStepDay = STEP_DAYS[before.step];
  if (nextStepDay === undefined) {
    return { ...before, stage: 'mastered', dueDay: null, masteredDay: now.day };
  }
  const firstCorrectDay = before.firstCorrectDay ?? now.day;
  const planned = addDays(firstCorrectDay, nextStepDay);
  const tomorrow = addDays(now.day, 1);
  return {
    ...before,
    stage: 'learning',
    step: before.step + 1,
    firstCorrectAt: before.firstCorrectAt ?? now.at,
    firstCorrectDay,
    dueDay: planned > tomorrow ? planned : tomorrow,
  };
}

/** How many of the four reviews the word has passed since its first correct answer. */
export function stepsPassed(word: Pick<Progress, 'stage' | 'step'>): number {
  return word.stage === 'mastered' ? STEP_DAYS.length : Math.max(0, word.step - 1);
}

export function newWordAllowance(dailyGoal: number, introducedToday: number): number {
  return Math.max(0, dailyGoal - introducedToday);
}
