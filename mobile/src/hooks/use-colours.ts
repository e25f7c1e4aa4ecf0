import { useColorScheme } from 'react-native';

import { useSettings } from '@/state/settings';
import palette from '@/styles/palette.json';

export type Colour = keyof typeof palette.light;

export function useScheme(): 'light' | 'dark' {
  const theme = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? system : theme;
}

/** For what class names can't reach: navigation, icons, charts and native controls. */
export function useColours(): Record<Colour, string> {
  return palette[useScheme()];
}
