import { dayAt } from '@vocab/core/study-day';
import { longDate } from '@vocab/core/wording';
import { router } from 'expo-router';

import { SyncRow } from '@/components/account/SyncRow';
import { ButtonRow, Row, RowGroup } from '@/components/ui/Rows';
import { timeZone } from '@/device/clock';
import { useIsPro } from '@/hooks/use-plan';
import { useRestorePurchases } from '@/hooks/use-restore-purchases';
import { useSettings } from '@/state/settings';

export function ProRows() {
  const pro = useIsPro();
  const expiresAt = useSettings((settings) => settings.proExpiresAt);
  const restore = useRestorePurchases();
  return (
    <RowGroup>
      {pro && expiresAt !== null ? (
        <Row icon="star" label="Pro is active" detail={`Until ${longDate(dayAt(expiresAt, timeZone()))}`} />
      ) : (
        <ButtonRow
          icon="star"
          label="Get Pro"
          detail="Unlimited imports, sync, sound-by-sound feedback and reports"
          onPress={() => router.push('/paywall')}
        />
      )}
      <SyncRow />
      <ButtonRow icon="repeat" label="Restore purchases" busy={restore.busy} onPress={restore.run} />
    </RowGroup>
  );
}
