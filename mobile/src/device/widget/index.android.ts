import { figuresOn, type WidgetSnapshot } from '@vocab/core/widget-snapshot';
import { File, Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { now } from '../clock';
import { progressWidget } from './ProgressWidget';
import type { HomeWidget } from './types';

// As named in app.config.ts.
const WIDGET_NAME = 'Progress';

const snapshotFile = () => new File(Paths.document, 'widget.json');

const drawn = (snapshot: WidgetSnapshot | null) => progressWidget(figuresOn(now().day, snapshot ?? []));

export const widget: HomeWidget = {
  async show(snapshot) {
    const file = snapshotFile();
    if (snapshot) {
      file.write(JSON.stringify(snapshot));
    } else if (file.exists) {
      file.delete();
    }
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => drawn(snapshot) });
  },

  register: () =>
    registerWidgetTaskHandler(async ({ renderWidget }) => {
      const file = snapshotFile();
      renderWidget(drawn(file.exists ? JSON.parse(await file.text()) : null));
    }),
};
