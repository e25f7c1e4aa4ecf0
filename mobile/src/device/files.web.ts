import { getDocumentAsync } from 'expo-document-picker';

import type * as Native from './files';

const DOWNLOAD_GRACE_MS = 60_000;

export const pickFile: typeof Native.pickFile = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    text: () => file.text(),
  };
};

export const offerFile: typeof Native.offerFile = async (name, mimeType, fill) => {
  const parts: Blob[] = [];
  await fill((text) => parts.push(new Blob([text])));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
};

// A page holds picked files in memory only.
export const clearCachedFiles: typeof Native.clearCachedFiles = () => undefined;
