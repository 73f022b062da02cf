import { useTranslation } from '@/i18n';

import { ErrorState } from './ErrorState';
import { InnerScreen } from './InnerScreen';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

export interface PendingScreenProps {
  status: 'loading' | 'error';
  onRetry: () => void;
  onBack: () => void;
}

/** Replaces a screen whose stored record is still loading, or failed to load. */
export function PendingScreen({ status, onRetry, onBack }: PendingScreenProps) {
  const { t } = useTranslation();
  return status === 'loading' ? (
    <Screen>
      <LoadingState />
    </Screen>
  ) : (
    <InnerScreen title={t('common.appName')} onBack={onBack}>
      <ErrorState
        title={t('common.loadFailed')}
        message={t('common.loadFailedHint')}
        onRetry={onRetry}
      />
    </InnerScreen>
  );
}
