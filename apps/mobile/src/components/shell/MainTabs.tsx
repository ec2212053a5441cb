import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Txt } from '../kit/Txt';

const TABS = [
  { route: 'index', label: 'tabs.home', icon: 'home' },
  { route: 'reminders', label: 'tabs.reminders', icon: 'bell' },
  { route: 'settings', label: 'tabs.settings', icon: 'settings' },
] as const;

function Dock({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-rule bg-paper"
      style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ route, label, icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const tone = selected ? 'accent' : 'faint';
        return (
          <Tap
            key={route}
            grow
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            className="min-h-14 items-center justify-center gap-1">
            {selected && <View className="absolute top-0 h-0.5 w-8 bg-accent" />}
            <Icon name={icon} tone={tone} />
            <Txt type="tab" tone={tone}>
              {t(label)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

export function MainTabs(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <Dock {...props} />} />;
}
