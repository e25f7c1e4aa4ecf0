// Stands in for the modules that need a phone. Each simulated device loads its own copy.
import { dayAt } from '@vocab/core/study-day';

export { randomUUID } from 'node:crypto';

export const handset = { clockOffset: 0, file: null };

export const timeZone = () => 'UTC';

export function now() {
  const at = Date.now() + handset.clockOffset;
  return { at, day: dayAt(at, timeZone()) };
}

export async function offerFile(_name, _type, fill) {
  handset.file = '';
  await fill((text) => (handset.file += text));
}

export const pickFile = async () => ({ size: handset.file.length, text: async () => handset.file });
export const clearCachedFiles = () => undefined;
export const refreshMirrors = async () => undefined;

const constants = { expoConfig: { extra: { apiBaseUrl: `/${crypto.randomUUID()}` } } };
export default constants;
