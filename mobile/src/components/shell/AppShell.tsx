import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KeyboardRoot } from '@/components/ui/KeyboardSafe';
import { Toasts } from '@/components/ui/Toasts';
import { useColours, useScheme } from '@/hooks/use-colours';
import { useStartup } from '@/hooks/use-startup';
import { queryClient } from '@/hooks/use-stored';

import { NotificationTaps } from './NotificationTaps';
import { StartupProblem } from './StartupProblem';

/** Shows the app once the learner's data is open. */
export function AppShell({ children }: { children: ReactNode }) {
  const { status, open } = useStartup();
  const dark = useScheme() === 'dark';
  const { page, heading, rule, link, danger } = useColours();
  const colors = {
    background: page,
    card: page,
    text: heading,
    border: rule,
    primary: link,
    notification: danger,
  };

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...(dark ? DarkTheme : DefaultTheme), colors }}>
        <KeyboardRoot>
          <ActionSheetProvider>
            <View className="flex-1 bg-page">
              {status === 'ready' && children}
              {status === 'ready' && <NotificationTaps />}
              {status !== 'ready' && status !== 'opening' && <StartupProblem fault={status} onRetry={open} />}
              <Toasts />
              <StatusBar style={dark ? 'light' : 'dark'} />
            </View>
          </ActionSheetProvider>
        </KeyboardRoot>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
