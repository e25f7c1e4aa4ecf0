import { LearnerError } from '@vocab/core/learner-error';
import { isPro } from '@vocab/core/plan';

import { billing, BillingError, type Entitlement, type PlanId } from '@/device/billing';
import { now } from '@/device/clock';
import { useSettings } from '@/state/settings';

import { saveSettings } from './settings';

export const loadPlans = () => billing.getPlans();

/** Pro lasts until the latest expiry that the store or the learner's account has reported. */
export async function extendPro(expiresAt: number | null): Promise<void> {
  if (expiresAt !== null && expiresAt > (useSettings.getState().proExpiresAt ?? 0)) {
    await saveSettings({ proExpiresAt: expiresAt });
  }
}

/** Says whether the learner is Pro afterward. */
async function askStore(request: Promise<Entitlement>): Promise<boolean> {
  try {
    await extendPro((await request).expiresAt);
  } catch (error) {
    if (!(error instanceof BillingError)) {
      throw error;
    }
    if (error.reason === 'network') {
      throw new LearnerError('The store can’t be reached. Check your connection and try again.');
    }
  }
  return isPro(useSettings.getState(), now().at);
}

export const subscribe = (plan: PlanId) => askStore(billing.purchase(plan));

export const restorePurchases = () => askStore(billing.restore());
