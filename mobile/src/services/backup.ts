import { readBackup, writeBackup, type Backup } from '@vocab/core/backup-file';
import { LearnerError } from '@vocab/core/learner-error';
import { preferencesSchema } from '@vocab/core/records';
import { dayAt } from '@vocab/core/study-day';
import { counted, longDate } from '@vocab/core/wording';

import { now, timeZone } from '@/device/clock';
import { offerFile, pickFile } from '@/device/files';
import { newId } from '@/device/ids';
import { useSettings } from '@/state/settings';
import { signal } from '@/state/signals';
import { isInStep } from '@/state/sync';
import { mergeRecords, readPages, removeRecords, restampRecords } from '@/storage/all-records';
import { read, write } from '@/storage/database';
import { setRestore } from '@/storage/outbox';
import { storeSettings } from '@/storage/settings';

import { saveSettings } from './settings';
import { unsettle } from './sync/link';

const MAX_BACKUP_MB = 400;

export async function saveBackup(): Promise<void> {
  const { at, day } = now();
  // Parsing keeps the preferences and drops whatever belongs to this device.
  const settings = preferencesSchema.parse(useSettings.getState());
  const head = { createdAt: new Date(at).toISOString(), settings };
  // One read, so that nothing changes between the pages.
  await offerFile(`vocabulary-backup-${day}.json`, 'application/json', (append) =>
    read((db) => writeBackup(head, (kind, take) => readPages(db, kind, take), append)),
  );
  await saveSettings({ lastBackupAt: at, backupTipSeen: true });
}

/** Lets the learner pick a file and checks the whole of it. Null where they cancel. */
export async function chooseBackup(): Promise<Backup | null> {
  const file = await pickFile();
  if (!file) {
    return null;
  }
  if (file.size > MAX_BACKUP_MB * 1024 * 1024) {
    throw new LearnerError(`This file is over ${MAX_BACKUP_MB} MB, which is too large to restore.`);
  }
  const result = readBackup(await file.text());
  if ('fault' in result) {
    throw new LearnerError(result.fault);
  }
  return result.backup;
}

/** Merging keeps this device's settings. */
export function restoreBackup(backup: Backup, mode: 'merge' | 'replace'): Promise<void> {
  return write(async (tx) => {
    const inStep = isInStep(useSettings.getState());
    if (!inStep) {
      await unsettle(tx);
    }
    if (mode === 'replace') {
      await removeRecords(tx.db);
    }
    await setRestore(tx.db, newId());
    await mergeRecords(tx, backup);
    await setRestore(tx.db, null);
    // Or else the cloud's later versions would come straight back.
    if (mode === 'replace' && inStep) {
      await restampRecords(tx.db, tx.stamp(now().at));
    }
    await storeSettings(
      tx,
      {
        ...(mode === 'replace' && backup.settings),
        onboarded: true,
        backupTipSeen: true,
        cardOffer: 'restored',
      },
      now().at,
    );
    tx.afterCommit(() => signal('cards-wanted'));
  });
}

export function describeBackup({ createdAt, lists, words, reviews }: Backup): string {
  const made = longDate(dayAt(Date.parse(createdAt), timeZone()));
  const holds = `${counted(lists.length, 'list')}, ${counted(words.length, 'word')} and ${counted(reviews.length, 'answer')}`;
  return `This backup, made on ${made}, holds ${holds}.`;
}
