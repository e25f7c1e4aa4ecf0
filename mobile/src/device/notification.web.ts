import type * as Native from './notification';

export const notificationPermission: typeof Native.notificationPermission = null;

export const setDailyNotification: typeof Native.setDailyNotification = async () => undefined;

export const onNotificationTap: typeof Native.onNotificationTap = () => () => undefined;
