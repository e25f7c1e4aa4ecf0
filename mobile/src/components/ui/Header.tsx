import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showFailure } from '@/hooks/notices';
import { useScheme } from '@/hooks/use-colours';
import { saveSettings } from '@/services/settings';

import { IconButton } from './Button';
import { Txt } from './Txt';

/** A page opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

function Bar({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-rule bg-page" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-1.5">{children}</View>
    </View>
  );
}

export function TabHeader({ title }: { title: string }) {
  const other = useScheme() === 'dark' ? 'light' : 'dark';
  return (
    <Bar>
      <Txt
        kind="title"
        role="heading"
        className="flex-1 pl-12 text-center"
        style={{ fontVariant: ['small-caps'] }}
      >
        {title}
      </Txt>
      <IconButton
        icon={other === 'dark' ? 'moon' : 'sun'}
        name={`Switch to ${other} theme`}
        onPress={() => saveSettings({ theme: other }).catch(showFailure)}
      />
    </Bar>
  );
}

interface Props {
  title: string;
  leave?: 'back' | 'close';
  onLeave?(): void;
  children?: ReactNode;
}

export function Header({ title, leave = 'back', onLeave = goBack, children }: Props) {
  return (
    <Bar>
      <IconButton
        icon={leave}
        name={leave === 'back' ? 'Back' : 'Close'}
        colour="heading"
        onPress={onLeave}
      />
      <Txt kind="lead" role="heading" numberOfLines={1} className="flex-1">
        {title}
      </Txt>
      {children}
    </Bar>
  );
}
