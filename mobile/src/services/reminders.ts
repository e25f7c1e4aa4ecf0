import { LearnerError } from '@vocab/core/learner-error';
import { oneAtATime } from '@vocab/core/one-at-a-time';
import { isDue } from '@vocab/core/schedule';
import type { Day } from '@vocab/core/study-day';
import { createURL } from 'expo-linking';

import { now } from '@/device/clock';
import { reminders } from '@/device/reminders';
import type { ReminderDraft, ReminderList, SystemReminder } from '@/device/reminders/types';
import { useSettings } from '@/state/settings';
import { read, write } from '@/storage/database';
import { linkSummary } from '@/storage/link-summary';
import { insertLink, linkedWordIds } from '@/storage/reminder-links';
import { dueHeadwords } from '@/storage/study-queue';
import { wordsByIds } from '@/storage/words';

import { createMirror } from './create-mirror';
import { ownTag } from './own-tag';

export interface ReminderReport {
  added: number;
  alreadyAdded: number;
}

type DueWord = { id: string; headword: string };

// The marker in the notes is how a reminder is known as ours: ids can change, and a crash can lose a link.
// Its tag tells this device's reminders from those of another one that shares the list but not the words.
const MARKER = /vocab-ref:(?<wordId>[\da-f-]{36})\/(?<day>\d{4}-\d\d-\d\d)\/(?<tag>[\da-f]+)/;

const exclusively = oneAtATime();

// Only these are ever reopened, so one that the learner ticked off stays done. Undo doesn't outlive the app either.
const tickedOff = new Set<SystemReminder & { wordId: string; day: Day }>();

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

async function tidy(list: ReminderList, tag: string): Promise<void> {
  const own = (await markedReminders(list)).filter((item) => item.tag === tag);
  const wordIds = [...own, ...tickedOff].map((item) => item.wordId);
  const words = new Map((await read((db) => wordsByIds(db, wordIds))).map((word) => [word.id, word]));
  for (const item of own) {
    const word = words.get(item.wordId);
    if (!word) {
      await list.remove(item);
    } else if (!item.done && !isDue(word, item.day)) {
      await list.complete(item);
      tickedOff.add(item);
    }
  }
  for (const item of tickedOff) {
    const word = words.get(item.wordId);
    if (word && !isDue(word, item.day)) {
      continue;
    }
    if (word && !own.some((other) => other.wordId === word.id && !other.done)) {
      await list.reopen(item, draftFor(word, item.day, tag));
    }
    tickedOff.delete(item);
  }
}

/** Ticks off our reminders whose word is no longer due, reopens them after Undo, and removes those whose word is gone. */
export const remindersMirror = createMirror(
  async () => {
    const tag = useSettings.getState().reminderTag;
    return tag && { tag, links: await read(linkSummary) };
  },
  (inputs) =>
    exclusively(async () => {
      if (inputs && reminders.kind === 'list' && (await reminders.permission.check()) === 'granted') {
        await tidy(reminders, inputs.tag);
      }
    }),
);
