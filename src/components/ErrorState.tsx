import { useTranslation } from '@/i18n';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

export interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  testID?: string;
}

export function ErrorState({ title, onRetry, ...stateProps }: ErrorStateProps) {
  const { t } = useTranslation();
  const heading = title ?? t('kit.errorTitle');
  useAnnouncement(heading);

  return (
    <EmptyState
      role="alert"
      icon="error-outline"
      iconVariant="dangerTint"
      title={heading}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      {...stateProps}
    />
  );
}
