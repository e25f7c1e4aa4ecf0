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

export async function dismissNotificationAsync(identifier) {
  phone.deliveredNotifications.delete(identifier);
}

export function setNotificationHandler(handler) {
  phone.notificationHandler = handler;
}

export const getLastNotificationResponse = () => phone.notificationResponse;

export function clearLastNotificationResponse() {
  phone.notificationResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  const listeners = phone.notificationListeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The learner taps the scheduled notification, whether or not the app is running. */
export function tapNotification() {
  const [identifier] = phone.notifications.keys();
  const response = { notification: { request: { identifier } } };
  phone.notificationResponse = response;
  phone.notificationListeners.forEach((listener) => listener(response));
}
