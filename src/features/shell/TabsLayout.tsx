import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { TabBar } from '@/components/TabBar';
import { useTranslation } from '@/i18n';

const TABS = [
  { key: 'index', labelKey: 'common.today', icon: 'wb-sunny' },
  { key: 'programs', labelKey: 'common.programs', icon: 'view-agenda' },
  { key: 'progress', labelKey: 'common.progress', icon: 'bar-chart' },
] as const;

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <RouteTabBar {...props} />}
    />
  );
}

/** Phones detach an inactive tab. A browser only covers it, so the Tab key would still reach it. */
function TabScene({ children }: { children: ReactNode }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>{children}</View>;
}

function RouteTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <TabBar<string>
      items={TABS.map(({ key, labelKey, icon }) => ({ key, icon, label: t(labelKey) }))}
      selected={state.routes[state.index]?.name ?? 'index'}
      onSelect={(routeName) => navigation.navigate(routeName)}
    />
  );
}
