import type { Day } from '@vocab/core/study-day';

import type { PermissionGate } from '../permission';

export interface ReminderDraft {
  /** The same for one word and day, wherever it is made. */
  uid: string;
  title: string;
  notes: string;
  link: string;
  day: Day;
}

export interface SystemReminder {
  id: string;
  notes: string;
  done: boolean;
}

/** A list that the system keeps. Its items may be anyone's. */
export interface ReminderList {
  kind: 'list';
  all(): Promise<SystemReminder[]>;
  /** Returns the new reminder's id. */
  create(draft: ReminderDraft): Promise<string>;
  /** Ticks a reminder off, or removes it where nothing can be ticked. */
  complete(reminder: SystemReminder): Promise<void>;
  /** Takes back `complete`. The draft makes the reminder again where that removed it. */
  reopen(reminder: SystemReminder, draft: ReminderDraft): Promise<void>;
  remove(reminder: SystemReminder): Promise<void>;
}

interface ReminderFile {
  kind: 'file';
  offer(drafts: ReminderDraft[]): Promise<void>;
}

export type Reminders = (ReminderList | ReminderFile) & {
  permission: PermissionGate;
  /** Completes "Add today's reviews to …". */
  destination: string;
  explanation: string;
};
