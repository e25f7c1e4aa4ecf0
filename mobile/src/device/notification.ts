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
    return Notifications.cancelScheduledNotificationAsync(ID);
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
