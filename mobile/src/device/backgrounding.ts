import { AppState } from 'react-native';

/** Calls back as the app leaves the screen, while it may still run for a moment. */
export function onBackground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
