import 'expo-router/entry';

import { widget } from '@/device/widget';

// Android draws the widget with no screen open, so this can't wait for a component.
widget?.register?.();
