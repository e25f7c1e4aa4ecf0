import type { Preferences } from '@vocab/core/records';
import { Appearance } from 'react-native';

export function applyTheme(theme: Preferences['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
