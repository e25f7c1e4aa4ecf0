import { Button } from '@/components/ui/Button';
import { PermissionNotice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { notificationPermission } from '@/device/notification';
import type { PermissionGate } from '@/device/permission';
import { useAction } from '@/hooks/use-action';
import { usePermission } from '@/hooks/use-permission';
import { notificationMirror } from '@/services/daily-notification';

function PhoneStatus({ gate }: { gate: PermissionGate }) {
  const { granted, denied, request } = usePermission(gate);
  const allow = useAction(() => request().then(notificationMirror.refresh));
  if (denied) {
    return <PermissionNotice text="Notifications are off, so nothing will remind you at this time." />;
  }
  return granted ? null : (
    <Button kind="secondary" label="Allow the daily notification" onPress={allow.run} />
  );
}

/** Says why the reminder time would pass in silence, if it would. */
export function NotificationStatus() {
  if (!notificationPermission) {
    return <Txt kind="caption">The daily notification at this time needs the phone app.</Txt>;
  }
  return <PhoneStatus gate={notificationPermission} />;
}
