import type * as Native from './appearance';

export const applyTheme: typeof Native.applyTheme = (theme) => {
  document.documentElement.dataset.theme = theme;
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
};
