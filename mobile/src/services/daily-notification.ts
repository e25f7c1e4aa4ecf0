import { notificationPermission, setDailyNotification } from '@/device/notification';
import { useSettings } from '@/state/settings';

import { createMirror } from './create-mirror';

export const notificationMirror = createMirror(async () => {
  const { onboarded, reminderTime } = useSettings.getState();
  return onboarded && (await notificationPermission?.check()) === 'granted' ? reminderTime : null;
}, setDailyNotification);
