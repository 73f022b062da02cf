import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppStore } from '@/state/app';
import { useDisclaimerStore } from '@/state/disclaimer';

import { AppFrame } from './AppFrame';
import { useFontStore } from './fontStore';
import { LoadFailureScreen } from './LoadFailureScreen';
import { useStackOptions } from './useStackOptions';

export function RootLayout() {
  const status = useAppStore((app) => app.status);
  const areFontsLoading = useFontStore((fonts) => fonts.isLoading);
  const isLoading = status === 'loading' || areFontsLoading;

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <AppFrame>
      {status === 'ready' ? <RootStack /> : <LoadFailureScreen failure={status} />}
    </AppFrame>
  );
}

function RootStack() {
  const isAccepted = useDisclaimerStore((disclaimer) => disclaimer.isAccepted);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isAccepted}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isAccepted}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
