import { Platform } from 'react-native';

import { clearCachedFiles } from '@/device/files';
import { widgetMirror } from '@/services/widget';
import { closeDatabase } from '@/storage/database';
import palette from '@/styles/palette.json';

import { phone } from '../fakes/phone';
import { runWidgetTask, widgetFigures } from '../support/home-screen';
import { answer, answerAll, importWords, launch, madeUpWords, passDays, setClock } from '../support/learner';

beforeEach(() => launch());

test('the widget is right on later mornings with the app closed', async () => {
  const [first, ...rest] = await importWords(madeUpWords(4));
  for (const days of [1, 1, 2, 3, 0]) {
    await answer(first, true);
    passDays(days);
  }
  await answerAll(rest, true);
  await widgetMirror.refresh();
  expect(widgetFigures()).toEqual({ due: 0, streak: 1, mastered: 1 });
  await closeDatabase();
  clearCachedFiles();

  setClock('2025-06-09T16:00Z', 'Asia/Tokyo');
  await runWidgetTask();
  expect(widgetFigures()).toEqual({ due: 3, streak: 1, mastered: 1 });

  passDays(100);
  await runWidgetTask();
  expect(widgetFigures()).toEqual({ due: 3, streak: 0, mastered: 1 });
});

test('the widget shows no figures before the first import', async () => {
  await widgetMirror.refresh();
  await runWidgetTask();
  expect(widgetFigures()).toBeNull();
});

if (Platform.OS === 'android') {
  test('the widget has both themes, opens the app and can be read aloud', async () => {
    await answerAll(await importWords(['apple']), false);
    await widgetMirror.refresh();

    for (const scheme of ['light', 'dark']) {
      expect(phone.widgetUpdates.at(-1)[scheme].props).toMatchObject({
        backgroundColor: palette[scheme].card,
        clickAction: 'OPEN_APP',
        accessibilityLabel: '1 word due, 1-day streak, 0 mastered',
      });
    }
  });
}
