import { readListFile } from '@vocab/core/import/read-file';
import { TOO_LARGE_TEXT } from '@vocab/core/import/unreadable-list-error';
import { LearnerError } from '@vocab/core/learner-error';
import { MAX_IMPORT_BYTES } from '@vocab/core/limits';

import { askToReadPhoto } from '@/api/ai';
import { pickFile } from '@/device/files';
import type { ImportDraft } from '@/state/settings';

export async function draftFromFile(): Promise<ImportDraft | null> {
  const file = await pickFile();
  if (!file) {
    return null;
  }
  if (file.size > MAX_IMPORT_BYTES) {
    throw new LearnerError(TOO_LARGE_TEXT);
  }
  return {
    name: file.name.replace(/\.\w+$/, ''),
    text: readListFile(await file.bytes(), file.name),
    source: 'text',
  };
}

export async function textFromPhoto(image: string): Promise<string> {
  const { words, lines } = await askToReadPhoto(image);
  if (words.length === 0) {
    throw new LearnerError('No words found, try a clearer photo');
  }
  return lines.join('\n');
}
