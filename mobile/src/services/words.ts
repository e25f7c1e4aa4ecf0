import { EMPTY_CARD, type Card } from '@vocab/core/card';
import { changedFields, keepingEdits } from '@vocab/core/card-merge';
import { HEADWORD_FAULT_TEXT, headwordFault, headwordKey, normaliseHeadword } from '@vocab/core/headword';
import { LearnerError } from '@vocab/core/learner-error';
import { MAX_IMPORT_WORDS } from '@vocab/core/limits';
import type { Word } from '@vocab/core/records';
import { NEW_PROGRESS } from '@vocab/core/schedule';

import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { signal } from '@/state/signals';
import { read, write, type Db, type Tx } from '@/storage/database';
import { requeueFailed } from '@/storage/enrichment-queue';
import { reviewsOfWord } from '@/storage/history';
import {
  insertWords,
  keysOfList,
  listsHolding,
  removeWord,
  updateWord,
  wordById,
  wordsInList,
  type WordFilter,
} from '@/storage/words';

export type { WordFilter };

export interface NewEntry {
  text: string;
  note: string | null;
}

const AWAITING_CARD = { source: null, enrichStatus: 'pending', failure: null } as const;

export const loadWord = (id: string) => read((db) => wordById(db, id));

export const loadWordHistory = (id: string) => read((db) => reviewsOfWord(db, id));

export const loadListWords = (listId: string, filter: WordFilter, search: string, limit: number) =>
  read((db) => wordsInList(db, listId, filter, search, limit));

export const loadListKeys = (listId: string) => read((db) => keysOfList(db, listId));

export const findInLists = (headwords: string[]) => read((db) => listsHolding(db, headwords));

function validHeadword(typed: string): string {
  const headword = normaliseHeadword(typed);
  const fault = headwordFault(headword);
  if (fault) {
    throw new LearnerError(HEADWORD_FAULT_TEXT[fault]);
  }
  return headword;
}

async function keysInList(db: Db, listId: string, headwords: string[]): Promise<Set<string>> {
  return new Set(await keysOfList(db, listId, headwords));
}

function alreadyListed(headword: string): LearnerError {
  return new LearnerError(`“${headword}” is already in this list.`);
}

function wantCards(tx: Tx): void {
  tx.afterCommit(() => signal('cards-wanted'));
}

/** Adds the entries that the list doesn't have yet, and returns their number. */
export async function appendWords(tx: Tx, listId: string, entries: NewEntry[]): Promise<number> {
  const { at } = now();
  const stamp = tx.stamp(at);
  const taken = await keysInList(
    tx.db,
    listId,
    entries.map((entry) => entry.text),
  );
  const added: Word[] = [];
  for (const { text, note } of entries) {
    const headword = validHeadword(text);
    const key = headwordKey(headword);
    if (!taken.has(key)) {
      taken.add(key);
      added.push({
        id: newId(),
        listId,
        headword,
        note,
        position: stamp * MAX_IMPORT_WORDS + added.length,
        createdAt: at,
        card: EMPTY_CARD,
        edited: [],
        contentAt: stamp,
        progressAt: stamp,
        ...AWAITING_CARD,
        ...NEW_PROGRESS,
      });
    }
  }
  await insertWords(tx.db, added);
  wantCards(tx);
  return added.length;
}

export function addWord(listId: string, text: string): Promise<void> {
  return write(async (tx) => {
    if ((await appendWords(tx, listId, [{ text, note: null }])) === 0) {
      throw alreadyListed(normaliseHeadword(text));
    }
  });
}

/** Only what the learner changed, so that a card that arrived while they typed isn't overwritten. */
export interface WordEdit {
  headword?: string;
  note?: string | null;
  card?: Partial<Card>;
}

export function editWord(id: string, edit: WordEdit): Promise<void> {
  return write(async (tx) => {
    const word = await wordById(tx.db, id);
    if (!word) {
      throw new LearnerError('This word has been deleted.');
    }
    const card = { ...word.card, ...edit.card };
    const edited = [...new Set([...word.edited, ...changedFields(word.card, card)])];
    const headword = validHeadword(edit.headword ?? word.headword);
    const patch: Partial<Word> = { card, edited, headword, note: edit.note, contentAt: tx.stamp(now().at) };
    if (headwordKey(headword) !== headwordKey(word.headword)) {
      if ((await keysInList(tx.db, word.listId, [headword])).size > 0) {
        throw alreadyListed(headword);
      }
      Object.assign(patch, AWAITING_CARD, { card: keepingEdits(EMPTY_CARD, card, edited) });
      wantCards(tx);
    } else if (word.enrichStatus === 'failed' && card.definitions.length > 0) {
      Object.assign(patch, { enrichStatus: 'done', failure: null });
    }
    await updateWord(tx.db, id, patch);
  });
}

export function retryCards(scope: { listId: string } | { wordId: string }): Promise<void> {
  return write(async (tx) => {
    await requeueFailed(tx.db, scope);
    wantCards(tx);
  });
}

export function deleteWord(id: string): Promise<void> {
  return write(({ db }) => removeWord(db, id));
}
