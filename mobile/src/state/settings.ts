import { DAILY_GOAL } from '@vocab/core/limits';
import type { PlanState } from '@vocab/core/plan';
import type { Preferences } from '@vocab/core/records';
import { create } from 'zustand';

import type { Account, SyncLink } from './sync';

export interface ImportDraft {
  name: string;
  text: string;
  source: 'text' | 'photo';
}

/** These belong to one device: they never sync and never enter a backup. */
interface DeviceSettings extends PlanState {
  onboarded: boolean;
  importDraft: ImportDraft;
  /** What the server could offer when basic cards were last asked for. */
  cardOffer: string | null;
  /** Marks this device's reminders and daily event. Null until the first is made. */
  reminderTag: string | null;
  calendarSyncOn: boolean;
  calendarId: string | null;
  /** The daily event's series, which a search would miss in a hidden Android calendar. */
  calendarEventId: string | null;
  lastBackupAt: number | null;
  backupTipSeen: boolean;
  /** The learner has agreed that recordings may go to the platform's speech service. */
  speechServiceAllowed: boolean;
  account: Account | null;
  /** It outlasts signing out. */
  syncLink: SyncLink;
  /** The server's time of the last change pulled. */
  syncSince: string | null;
}

export type Settings = Preferences & DeviceSettings;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  hapticsOn: true,
  dailyGoal: DAILY_GOAL.initial,
  reminderTime: '19:00',
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  onboarded: false,
  proExpiresAt: null,
  importsThisMonth: 0,
  monthKey: '',
  importDraft: { name: '', text: '', source: 'text' },
  cardOffer: null,
  reminderTag: null,
  calendarSyncOn: false,
  calendarId: null,
  calendarEventId: null,
  lastBackupAt: null,
  backupTipSeen: false,
  speechServiceAllowed: false,
  account: null,
  syncLink: null,
  syncSince: null,
};

/** A mirror of the settings table. Only storage writes it, after a commit, so a transaction can trust it. */
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
