import { BrandCard } from '@/components/BrandCard';
import { InfoItem } from '@/components/InfoItem';
import { InnerScreen } from '@/components/InnerScreen';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';

import { useVersionLabel } from '../useVersionLabel';

export function AboutScreen() {
  const { t } = useTranslation();
  const versionLabel = useVersionLabel();
  return (
    <InnerScreen title={t('settings.aboutApp')} onBack={goBack}>
      <BrandCard overline={versionLabel} />
      <InfoItem
        icon="edit-note"
        title={t('settings.contentTitle')}
        body={t('settings.contentBody')}
      />
      <InfoItem
        icon="favorite"
        title={t('settings.creditsTitle')}
        body={t('settings.creditsBody')}
      />
    </InnerScreen>
  );
}
