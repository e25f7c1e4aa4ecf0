import { useState } from 'react';
import { View } from 'react-native';

import { Button, TextButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { Plan, PlanId } from '@/device/billing';
import { haptic } from '@/device/haptics';
import { useAction } from '@/hooks/use-action';
import { useIsPro } from '@/hooks/use-plan';
import { useRestorePurchases } from '@/hooks/use-restore-purchases';
import { useStored } from '@/hooks/use-stored';
import { loadPlans, subscribe } from '@/services/pro';

const BENEFITS = [
  'Unlimited imports',
  'Sound-by-sound pronunciation feedback',
  'Sync across your devices',
  'The detailed report',
];
const PLAN_NAMES: Record<PlanId, string> = { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' };

function PlanOption({ plan, chosen, onChoose }: { plan: Plan; chosen: boolean; onChoose(): void }) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      className={`flex-row justify-between rounded-card border-2 p-3.5 ${chosen ? 'border-link bg-tint' : 'border-card bg-card'}`}
    >
      <Txt kind="button">{PLAN_NAMES[plan.id]}</Txt>
      <Txt kind="button">{plan.price}</Txt>
    </Tappable>
  );
}

export function PaywallScreen({ reason, onSubscribed }: { reason?: string; onSubscribed?(): void }) {
  const [chosen, setChosen] = useState<PlanId>('monthly');
  const plans = useStored(['plans'], loadPlans);
  const pro = useIsPro();
  const restore = useRestorePurchases();
  const purchase = useAction(async () => {
    if (await subscribe(chosen)) {
      haptic('success');
      onSubscribed?.();
    }
  });

  const footer = (
    <>
      <Button label="Subscribe" busy={purchase.busy} disabled={!plans.data} onPress={purchase.run} />
      <TextButton label="Restore" disabled={restore.busy} onPress={restore.run} />
    </>
  );
  return (
    <Screen header={<Header title="Pro" leave="close" />} footer={footer}>
      {pro ? <Notice text="Pro is active." /> : reason !== undefined && <Notice text={reason} />}
      <View className="gap-2.5 py-2">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row items-center gap-3">
            <Icon name="check" colour="success" size={18} />
            <Txt kind="row" className="flex-1">
              {benefit}
            </Txt>
          </View>
        ))}
      </View>
      <Loaded query={plans}>
        {(offered) => (
          <View role="radiogroup" aria-label="Plan" className="gap-2">
            {offered.map((plan) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                chosen={plan.id === chosen}
                onChoose={() => setChosen(plan.id)}
              />
            ))}
          </View>
        )}
      </Loaded>
      <Txt kind="small">
        No money is taken. This version is not connected to a store, so Subscribe turns Pro on for the plan’s
        length at no charge.
      </Txt>
    </Screen>
  );
}
