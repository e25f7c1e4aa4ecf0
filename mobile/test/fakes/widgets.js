// The native halves of both widget packages. Their own JavaScript runs on top.
import { phone } from './phone';

export const extensionStorage = {
  setString: (key, value) => void phone.appGroup.set(key, value),
  remove: (key) => void phone.appGroup.delete(key),
  // The widget sees the app group only when it is reloaded.
  reloadWidget: () => void phone.widgetUpdates.push(Object.fromEntries(phone.appGroup)),
};

export const androidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 250, height: 110 }],
  drawWidgetById: (trees) => void phone.widgetUpdates.push(trees),
};
