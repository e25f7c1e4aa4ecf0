import '@/styles/app.css';

import { Stack } from 'expo-router';

import { AppShell } from '@/components/shell/AppShell';

// A link straight to a screen still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
