// The widget itself is Swift, in targets/widget.
import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

import type { HomeWidget } from './types';

const storage = new ExtensionStorage(Constants.expoConfig?.extra?.appGroup);

export const widget: HomeWidget = {
  async show(snapshot) {
    storage.set('snapshot', snapshot ? JSON.stringify(snapshot) : undefined);
    ExtensionStorage.reloadWidget();
  },
};
