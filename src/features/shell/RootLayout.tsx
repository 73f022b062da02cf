import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppStore } from '@/state/app';

import { AppFrame } from './AppFrame';
import { useFontStore } from './fontStore';
import { LoadFailureScreen } from './LoadFailureScreen';
import { RootStack } from './RootStack';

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
