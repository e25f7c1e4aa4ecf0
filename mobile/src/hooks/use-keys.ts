import { useFocusEffect } from 'expo-router';

import { onKeys } from '@/device/keys';

/** Listens while the screen is in view. */
export function useKeys(handlers: Record<string, () => void>): void {
  useFocusEffect(() => onKeys(handlers));
}
