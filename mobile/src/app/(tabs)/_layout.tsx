import { Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { Icon } from '@/components/ui/Icon';
import { useColours, useScheme } from '@/hooks/use-colours';
import { useSettings } from '@/state/settings';

const TABS = [
  { name: 'index', title: 'Today', icon: 'today' },
  { name: 'lists', title: 'Lists', icon: 'lists' },
  { name: 'stats', title: 'Stats', icon: 'stats' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

const BAR_HEIGHT = 58;

export default function TabsLayout() {
  const onboarded = useSettings((settings) => settings.onboarded);
  const colours = useColours();
  const active = useScheme() === 'dark' ? 'heading' : 'link';
  const { bottom } = useSafeAreaInsets();

  if (!onboarded) {
    return <OnboardingScreen />;
  }
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colours[active],
        tabBarInactiveTintColor: colours.caption,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} colour={focused ? active : 'caption'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
