import { useTranslation } from '@/i18n';

import { EmptyState } from './EmptyState';
import { InnerScreen } from './InnerScreen';

/** For an unknown route, and for an id that matches nothing. */
export function NotFoundScreen({ onGoToToday }: { onGoToToday: () => void }) {
  const { t } = useTranslation();
  return (
    <InnerScreen title={t('common.appName')}>
      <EmptyState
        icon="explore-off"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundBody')}
        action={{ label: t('common.goToToday'), onPress: onGoToToday }}
      />
    </InnerScreen>
  );
}
