import { FREE_IMPORTS_PER_MONTH } from './limits';
import { monthOf, type Moment } from './study-day';

export interface PlanState {
  proExpiresAt: number | null;
  importsThisMonth: number;
  monthKey: string;
}

export function isPro(plan: Pick<PlanState, 'proExpiresAt'>, at: number): boolean {
  return plan.proExpiresAt !== null && plan.proExpiresAt > at;
}

function importsUsed(plan: PlanState, now: Moment): number {
  return plan.monthKey === monthOf(now.day) ? plan.importsThisMonth : 0;
}

/** Infinity for a Pro learner. */
export function importsLeft(plan: PlanState, now: Moment): number {
  return isPro(plan, now.at) ? Infinity : Math.max(0, FREE_IMPORTS_PER_MONTH - importsUsed(plan, now));
}

export function countImport(plan: PlanState, now: Moment): Omit<PlanState, 'proExpiresAt'> {
  return { importsThisMonth: importsUsed(plan, now) + 1, monthKey: monthOf(now.day) };
}
