import { notificationPermission, setDailyNotification } from '@/device/notification';
import { useSettings } from '@/state/settings';

export async function refreshDailyNotification(): Promise<void> {
  const { onboarded, reminderTime } = useSettings.getState();
  const wanted = onboarded && (await notificationPermission?.check()) === 'granted';
  await setDailyNotification(wanted ? reminderTime : null);
}
