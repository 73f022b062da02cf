import { useTranslation } from '@/i18n';

import { ErrorState } from './ErrorState';

/** Replaces content whose query failed. */
export function LoadErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ErrorState
      title={t('common.loadFailed')}
      message={t('common.loadFailedHint')}
      onRetry={onRetry}
    />
  );
}
