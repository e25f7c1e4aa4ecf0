import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from './picked-file';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.bytes(), text: () => file.text() };
}

/** Hands the file to the learner: the share sheet on a phone, a download in a browser. */
export async function offerFile(
  name: string,
  mimeType: string,
  fill: (append: (text: string) => void) => void | Promise<void>,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write('');
  await fill((text) => file.write(text, { append: true }));
  await shareAsync(file.uri, { mimeType });
}

/** Picked files, photos and shared backups all pass through the cache folder. */
export function clearCachedFiles(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps folders of its own there, which an app may not delete.
    }
  }
}
