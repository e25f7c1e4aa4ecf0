import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafe } from './KeyboardSafe';

interface Props {
  header?: ReactNode;
  /** Pinned under the content, within reach of the thumb. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a virtualised list. */
  fixed?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, fixed, children }: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: header ? 0 : insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom }}
    >
      <KeyboardSafe>
        {header}
        {fixed ? <View className="flex-1">{children}</View> : <Page>{children}</Page>}
        {!!footer && <View className="gap-2 border-t border-rule px-4 py-3">{footer}</View>}
      </KeyboardSafe>
    </View>
  );
}

export function Page({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-3 p-4">
      {children}
    </ScrollView>
  );
}
