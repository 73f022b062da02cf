import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startTransition, type ComponentProps } from 'react';

import type { Services } from '@/services';
import { startApp } from '@/state/app';

import { loadFonts } from './fontStore';

export type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

export function registerApp(services: Services, routeContext: RouteContext): void {
  void preventAutoHideAsync();
  void startApp(services);
  void loadFonts();
  const App = () => <ExpoRoot context={routeContext} />;
  // As in expo-router's own entry. The first render yields, so the database opens meanwhile.
  startTransition(() => registerRootComponent(App));
}
