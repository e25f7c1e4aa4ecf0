import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { onNotificationTap } from '@/device/notification';

/** Opens the review when the daily notification is tapped. It needs the navigator to be on screen. */
export function NotificationTaps() {
  // A round left open since yesterday gives way to today's.
  const how = usePathname() === '/review' ? 'replace' : 'push';
  useEffect(() => onNotificationTap(() => router[how]('/review')), [how]);
  return null;
}
