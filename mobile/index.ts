import { widget } from '@/device/widget';
import { afterHeadStart } from '@/hooks/head-start';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run first.
afterHeadStart(() => require('expo-router/entry'));

// Android draws the widget with no screen open, so this can't wait for a component.
widget?.register?.();
