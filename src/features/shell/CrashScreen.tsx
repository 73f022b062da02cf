import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { InnerScreen } from '@/components/InnerScreen';
import { useTranslation } from '@/i18n';
import { sendPlayerCommand } from '@/state/session/store';

import { AppFrame } from './AppFrame';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  useEffect(() => {
    hideSplashScreen();
    // The runner is outside React, and would go on with its controls gone.
    sendPlayerCommand('pause');
  }, []);

  return (
    <AppFrame>
      <InnerScreen title={t('common.appName')}>
        <ErrorState message={t('shell.crashBody')} onRetry={() => void retry()} />
      </InnerScreen>
    </AppFrame>
  );
}
