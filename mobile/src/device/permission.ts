import { Linking, Platform } from 'react-native';

/** `unasked` also covers a refusal after which the system will ask again. */
export type Permission = 'granted' | 'denied' | 'unasked';

export interface PermissionGate {
  check(): Promise<Permission>;
  request(): Promise<Permission>;
}

interface SystemAnswer {
  granted: boolean;
  canAskAgain: boolean;
}

export function permissionGate(
  check: () => Promise<SystemAnswer>,
  request: () => Promise<SystemAnswer>,
): PermissionGate {
  return {
    async check() {
      const { granted, canAskAgain } = await check();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'unasked' : 'denied';
    },
    request: async () => ((await request()).granted ? 'granted' : 'denied'),
  };
}

export const NO_PERMISSION_NEEDED: PermissionGate = {
  check: async () => 'granted',
  request: async () => 'granted',
};

/** Null in a browser, whose settings a page can't open. */
export const openSystemSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();
