import { LearnerError } from '@vocab/core/learner-error';
import { oneAtATime } from '@vocab/core/one-at-a-time';
import { isDue } from '@vocab/core/schedule';
import type { Day } from '@vocab/core/study-day';
import { createURL } from 'expo-linking';

import { now } from '@/device/clock';
import { newId } from '@/device/ids';
import { reminders } from '@/device/reminders';
import type { ReminderDraft, ReminderList } from '@/device/reminders/types';
import { useSettings } from '@/state/settings';
import { read, write } from '@/storage/database';
import { insertLink, linkedWordIds } from '@/storage/reminder-links';
import { dueHeadwords } from '@/storage/study-queue';
import { wordsByIds } from '@/storage/words';

import { saveSettings } from './settings';

export interface ReminderReport {
  added: number;
  alreadyAdded: number;
}

type DueWord = { id: string; headword: string };

// The marker in the notes is how a reminder is known as ours: ids can change, and a crash can lose a link.
// Its tag tells this device's reminders from those of another one that shares the list but not the words.
const MARKER = /vocab-ref:(?<wordId>[\da-f-]{36})\/(?<day>\d{4}-\d\d-\d\d)\/(?<tag>[\da-f]+)/;

const exclusively = oneAtATime();

function draftFor({ id, headword }: DueWord, day: Day, tag?: string): ReminderDraft {
  // The link opens the front of the card, so the reminder gives nothing away.
  const link = createURL('/review', { queryParams: { word: id } });
  const notes = tag ? `${link}\n\nvocab-ref:${id}/${day}/${tag}` : link;
  return { uid: `${id}-${day}@ai-vocabulary-learning`, title: `Review “${headword}”`, notes, link, day };
}

async function markedReminders(list: ReminderList) {
  return (await list.all()).flatMap((reminder) => {
    const { wordId, day, tag } = MARKER.exec(reminder.notes)?.groups ?? {};
    return wordId && day ? [{ ...reminder, wordId, day, tag }] : [];
  });
}

async function ownTag(): Promise<string> {
  const reminderTag = useSettings.getState().reminderTag ?? newId().slice(-8);
  await saveSettings({ reminderTag });
  return reminderTag;
}

async function addToList(list: ReminderList, due: DueWord[], day: Day, onProgress: (done: number) => void) {
  const tag = await ownTag();
  const linked = await read((db) => linkedWordIds(db, day));
  const marked = await markedReminders(list);
  const dueIds = new Set(due.map((word) => word.id));
  const forToday = new Map(marked.filter((item) => item.day === day).map((item) => [item.wordId, item.id]));
  let added = 0;
  try {
    for (const stale of marked.filter((item) => item.day !== day && !item.done && dueIds.has(item.wordId))) {
      await list.remove(stale);
    }
    for (const [index, word] of due.entries()) {
      if (!linked.has(word.id)) {
        const reminderId = forToday.get(word.id) ?? (await list.create(draftFor(word, day, tag)));
        added += forToday.has(word.id) ? 0 : 1;
        await write(({ db }) => insertLink(db, word.id, day, reminderId));
      }
      onProgress(index + 1);
    }
  } catch (cause) {
    const reason = cause instanceof LearnerError && added === 0 ? cause.message : null;
    throw new LearnerError(
      reason ?? `${added} added before something went wrong. Try again to add the rest.`,
      { cause },
    );
  }
  return { added, alreadyAdded: due.length - added };
}

export function addTodaysReminders(onProgress: (done: number) => void): Promise<ReminderReport> {
  return exclusively(async () => {
    const { day } = now();
    const due = await read((db) => dueHeadwords(db, day));
    if (due.length === 0) {
      return { added: 0, alreadyAdded: 0 };
    }
    if (reminders.kind === 'list') {
      return addToList(reminders, due, day, onProgress);
    }
    // A download can be cancelled unseen, so every tap offers the whole file.
    await reminders.offer(due.map((word) => draftFor(word, day)));
    return { added: due.length, alreadyAdded: 0 };
  });
}

/** Ticks off our reminders whose word is no longer due, and removes those whose word is gone. */
export function tidyReminders(): Promise<void> {
  return exclusively(async () => {
    const { reminderTag } = useSettings.getState();
    if (reminders.kind !== 'list' || !reminderTag || (await reminders.permission.check()) !== 'granted') {
      return;
    }
    const own = (await markedReminders(reminders)).filter((item) => item.tag === reminderTag);
    const words = await read((db) =>
      wordsByIds(
        db,
        own.map((item) => item.wordId),
      ),
    );
    const byId = new Map(words.map((word) => [word.id, word]));
    for (const item of own) {
      const word = byId.get(item.wordId);
      if (!word) {
        await reminders.remove(item);
      } else if (!item.done && !isDue(word, item.day)) {
        await reminders.complete(item);
      }
    }
  });
}
