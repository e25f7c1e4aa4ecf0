import type { Day } from '@vocab/core/study-day';
import { masteryCurve, periodStarts, summariseActivity, trend, type Period } from '@vocab/core/trends';

import { read } from '@/storage/database';
import { masteredByDay, totalsBetween } from '@/storage/totals';
import { mostLapsedWords } from '@/storage/words';

const HARDEST_WORDS = 10;

export async function loadTrend(period: Period, today: Day) {
  const [first = today] = periodStarts(period, today);
  const days = await read((db) => totalsBetween(db, first, today));
  return { points: trend(period, today, days), overall: summariseActivity(days) };
}

export async function loadMasteryCurve(listId: string, today: Day) {
  return masteryCurve(await read((db) => masteredByDay(db, listId)), today);
}

export const loadHardestWords = () => read((db) => mostLapsedWords(db, HARDEST_WORDS));
