import { writeList } from '@vocab/core/import/write-list';
import { LearnerError } from '@vocab/core/learner-error';
import { MAX_IMPORT_WORDS } from '@vocab/core/limits';
import { countImport, importsLeft } from '@vocab/core/plan';

import { now } from '@/device/clock';
import { useSettings, type ImportDraft } from '@/state/settings';
import { write } from '@/storage/database';
import { listById } from '@/storage/lists';
import { storeSettings } from '@/storage/settings';

import { createList } from './lists';
import { appendWords, type NewEntry } from './words';

interface ImportRequest {
  /** A new list's id is chosen before Confirm, so that a second tap finds the list and adds nothing. */
  listId: string;
  name: string;
  source: ImportDraft['source'];
  /** Those past the limit of one import become the next draft. */
  entries: NewEntry[];
}

export function confirmImport({ listId, name, source, entries }: ImportRequest): Promise<number> {
  return write(async (tx) => {
    if (!(await listById(tx.db, listId))) {
      await createList(tx, listId, name, source);
    }
    const added = await appendWords(tx, listId, entries.slice(0, MAX_IMPORT_WORDS));
    if (added === 0) {
      return 0;
    }
    const [plan, moment] = [useSettings.getState(), now()];
    if (importsLeft(plan, moment) === 0) {
      throw new LearnerError('You have used this month’s free imports.');
    }
    const importDraft: ImportDraft = {
      name: '',
      text: writeList(entries.slice(MAX_IMPORT_WORDS)),
      source: 'text',
    };
    await storeSettings(tx, { ...countImport(plan, moment), importDraft }, moment.at);
    return added;
  });
}
