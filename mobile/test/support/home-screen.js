// What the learner sees and does outside the app.
import { figuresOn } from '@vocab/core/widget-snapshot';
import { AppRegistry, AppState, Platform } from 'react-native';

import { now } from '@/device/clock';
import { widget } from '@/device/widget';

import { phone } from '../fakes/phone';

export function setAppState(state) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

const textsIn = ({ props, children = [] }) => [props.text ?? [], ...children.map(textsIn)].flat();

/** The widget as last drawn, or null where it shows no figures. The Swift can't run here, so its rule stands in. */
export function widgetFigures() {
  const latest = phone.widgetUpdates.at(-1);
  if (Platform.OS === 'ios') {
    const { due, streak, mastered } = figuresOn(now().day, JSON.parse(latest.snapshot ?? '[]')) ?? {};
    return latest.snapshot ? { due, streak, mastered } : null;
  }
  const texts = textsIn(latest.light);
  const above = (caption) => Number(texts[texts.indexOf(caption) - 1]);
  return texts.includes('Due now')
    ? { due: above('Due now'), streak: above('Day streak'), mastered: above('Mastered') }
    : null;
}

/** Android wakes a task to draw the widget, with the app closed. iOS needs none. */
export async function runWidgetTask() {
  if (Platform.OS === 'android') {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    widget.register();
    const [, provideTask] = register.mock.lastCall;
    await provideTask()({ widgetAction: 'WIDGET_UPDATE', widgetName: 'Progress', widgetId: 1 });
  }
}
