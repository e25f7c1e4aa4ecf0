import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import { useSettings } from '@/state/settings';

const PULSES = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  tick: () => selectionAsync(),
};

export function haptic(kind: keyof typeof PULSES): void {
  if (useSettings.getState().hapticsOn) {
    // A phone without a vibration motor is no reason to interrupt a review.
    PULSES[kind]().catch(() => undefined);
  }
}
