import { Stack, useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenFocusContext } from '@/components/ScreenModal';
import { useDisclaimerStore } from '@/state/disclaimer';
import { useReminderTaps } from '@/state/useReminderTaps';
import { useReducedMotion, useTheme } from '@/theme';

import { PlayerOpener } from './PlayerOpener';
import { INNER_ROUTE_NAMES } from './routeNames';

export function RootStack() {
  const isAccepted = useDisclaimerStore((disclaimer) => disclaimer.isAccepted);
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
    >
      <Stack.Protected guard={isAccepted}>
        <Stack.Screen name="(tabs)" />
        {INNER_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!isAccepted}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    // On iOS 26, a drag that misses a slider's thumb would otherwise go back.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.screen },
  };
}

function ScreenFocusProvider({ children }: { children: ReactNode }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
