import { randomUUID } from 'node:crypto';

import { phone } from './phone';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const getPermissionsAsync = async () => phone.notificationAccess;
export const requestPermissionsAsync = getPermissionsAsync;
export const setNotificationChannelAsync = async () => null;

export async function scheduleNotificationAsync({ identifier = randomUUID(), ...request }) {
  phone.notifications.set(identifier, request);
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  phone.notifications.delete(identifier);
}
