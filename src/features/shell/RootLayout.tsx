import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppStore } from '@/state/app';
import { useDisclaimerStore } from '@/state/disclaimer';
import { FONT_SOURCES } from '@/theme';

import { AppFrame } from './AppFrame';
import { LoadFailureScreen } from './LoadFailureScreen';
import { useStackOptions } from './useStackOptions';

export function RootLayout() {
  const status = useAppStore((app) => app.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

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
