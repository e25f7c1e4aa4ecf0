import * as z from 'zod';

import { attemptSchema, listSchema, preferencesSchema, reviewSchema, wordSchema } from './records';

const FORMAT = 'ai-vocabulary-learning-backup';
const VERSION = 1;

const envelopeSchema = z.object({ format: z.literal(FORMAT), version: z.int() });

const backupSchema = z.object({
  createdAt: z.iso.datetime(),
  settings: preferencesSchema,
  lists: z.array(listSchema),
  words: z.array(wordSchema),
  reviews: z.array(reviewSchema),
  attempts: z.array(attemptSchema),
});
export type Backup = z.infer<typeof backupSchema>;

const KINDS = ['lists', 'words', 'reviews', 'attempts'] as const;
export type BackupKind = (typeof KINDS)[number];

/** Writes a page of records at a time, so that a large collection is never in memory whole. */
export async function writeBackup(
  head: Omit<Backup, BackupKind>,
  readPages: (kind: BackupKind, take: (page: object[]) => void) => Promise<void>,
  append: (text: string) => void,
): Promise<void> {
  append(JSON.stringify({ format: FORMAT, version: VERSION, ...head }).slice(0, -'}'.length));
  for (const kind of KINDS) {
    let separator = '';
    append(`,"${kind}":[`);
    await readPages(kind, (page) => {
      if (page.length > 0) {
        append(separator + JSON.stringify(page).slice(1, -1));
        separator = ',';
      }
    });
    append(']');
  }
  append('}');
}

export function readBackup(text: string): { backup: Backup } | { fault: string } {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { fault: 'This file is not a backup from this app, or it was cut short.' };
  }
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) {
    return { fault: 'This file is not a backup from this app.' };
  }
  if (envelope.data.version > VERSION) {
    return { fault: 'This backup was made by a newer version. Update the app, then restore it.' };
  }
  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) {
    return { fault: `This backup is damaged at ${error.issues[0]?.path.join('.')}.` };
  }
  const listIds = new Set(backup.lists.map((list) => list.id));
  const stray = backup.words.find((word) => !listIds.has(word.listId));
  return stray
    ? { fault: `This backup is damaged: the list that holds "${stray.headword}" is missing.` }
    : { backup };
}
