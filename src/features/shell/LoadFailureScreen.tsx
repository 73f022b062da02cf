import { reloadAppAsync } from 'expo';

import { ErrorState } from '@/components/ErrorState';
import { InnerScreen } from '@/components/InnerScreen';
import { useTranslation } from '@/i18n';
import type { LoadFailure } from '@/state/app';

export function LoadFailureScreen({ failure }: { failure: LoadFailure }) {
  const { t } = useTranslation();
  // A reload, because expo-sqlite cannot retry a failed open within one browser page.
  return (
    <InnerScreen title={t('common.appName')}>
      <ErrorState
        title={t(`shell.${failure}Title`)}
        message={t(`shell.${failure}Body`)}
        onRetry={() => void reloadAppAsync()}
      />
    </InnerScreen>
  );
}
