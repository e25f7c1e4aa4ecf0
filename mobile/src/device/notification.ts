import * as Notifications from 'expo-notifications';

import { permissionGate, type PermissionGate } from './permission';

// Scheduling under one identifier replaces the notification, where a new one would add a copy.
const ID = 'daily-review';

// Android shows its permission prompt only once a channel exists.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(ID, {
    name: 'Daily review',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** Null in a browser, which can't schedule a notification. */
export const notificationPermission: PermissionGate | null = permissionGate(
  Notifications.getPermissionsAsync,
  async () => {
    await createChannel();
    return Notifications.requestPermissionsAsync();
  },
);

/** Sets the one daily notification to `time` ("HH:mm"), or removes it. */
export async function setDailyNotification(time: string | null): Promise<void> {
  if (time === null) {
    await Notifications.cancelScheduledNotificationAsync(ID);
    return Notifications.dismissNotificationAsync(ID);
  }
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    // The text is fixed when it is scheduled, so it carries no count.
    content: { title: 'Time for your words', body: 'A few minutes now keeps them fresh.' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: ID,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    },
  });
}

/** Calls back at each tap on the notification, also the one that started the app, and shows it while the app is open. */
export function onNotificationTap(listener: () => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  function handle(response: Notifications.NotificationResponse | null): void {
    if (response?.notification.request.identifier === ID) {
      // The system would hand the same tap to every later listener.
      Notifications.clearLastNotificationResponse();
      listener();
    }
  }

  // The library's hook would ignore every tap after the first, since they share one identifier.
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
