import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TabBar } from '@/components/TabBar';
import { useTranslation } from '@/i18n';

const TABS = [
  { key: 'index', labelKey: 'common.today', icon: 'wb-sunny' },
  { key: 'programs', labelKey: 'common.programs', icon: 'view-agenda' },
  { key: 'progress', labelKey: 'common.progress', icon: 'bar-chart' },
] as const;

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RouteTabBar {...props} />} />
  );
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
