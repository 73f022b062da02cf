import { Stack } from 'expo-router';

import { useReminderTaps } from '@/state/useReminderTaps';

import { PlayerOpener } from './PlayerOpener';
import { useStackOptions } from './useStackOptions';

export function MainLayout() {
  useReminderTaps();
  return (
    <Stack
      screenOptions={useStackOptions()}
      layout={({ children, state }) => (
        <>
          {children}
          <PlayerOpener routeNames={state.routes.map((route) => route.name)} />
        </>
      )}
    />
  );
}
