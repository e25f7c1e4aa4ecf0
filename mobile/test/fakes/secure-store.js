import { phone } from './phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = async (key) => phone.keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => void phone.keychain.set(key, value);
export const deleteItemAsync = async (key) => void phone.keychain.delete(key);
