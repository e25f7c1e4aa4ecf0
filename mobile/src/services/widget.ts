import { widgetSnapshot, type WidgetSnapshot } from '@vocab/core/widget-snapshot';

import { now } from '@/device/clock';
import { widget } from '@/device/widget';
import { read, type Db } from '@/storage/database';
import { dueByDay, latestStudyRun, wordTotals } from '@/storage/totals';

import { createMirror } from './create-mirror';

async function currentSnapshot(db: Db): Promise<WidgetSnapshot | null> {
  const { words, mastered } = await wordTotals(db);
  return words > 0 ? widgetSnapshot(now().day, await dueByDay(db), await latestStudyRun(db), mastered) : null;
}

export const widgetMirror = createMirror(
  () => widget && read(currentSnapshot),
  async (snapshot) => widget?.show(snapshot),
);
