import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenFocusContext } from '@/components/ScreenModal';
import { useReminderTaps } from '@/state/useReminderTaps';

import { PlayerOpener } from './PlayerOpener';
import { useStackOptions } from './useStackOptions';

export function MainLayout() {
  useReminderTaps();
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      layout={({ children, state }) => (
        <>
          {children}
          <PlayerOpener routeNames={state.routes.map((route) => route.name)} />
        </>
      )}
    />
  );
}

function ScreenFocusProvider({ children }: { children: ReactNode }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
