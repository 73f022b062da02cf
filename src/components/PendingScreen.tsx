import { useTranslation } from '@/i18n';

import { InnerScreen } from './InnerScreen';
import { LoadErrorState } from './LoadErrorState';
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
      <LoadErrorState onRetry={onRetry} />
    </InnerScreen>
  );
}
