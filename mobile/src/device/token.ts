import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY = 'sync-token';
// A sync may start just after the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A keychain that can't be read gives no token, and the server then asks for sign-in. */
export const loadToken = (): Promise<string | null> => getItemAsync(KEY, OPTIONS).catch(() => null);

export const saveToken = (token: string): Promise<void> => setItemAsync(KEY, token, OPTIONS);

export const forgetToken = (): Promise<void> => deleteItemAsync(KEY, OPTIONS);
