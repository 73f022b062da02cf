import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { InfoItem } from '@/components/InfoItem';
import { InnerScreen } from '@/components/InnerScreen';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <InnerScreen title={t('settings.privacy')} onBack={goBack}>
      <HeroCard>
        <IconTile icon="lock" variant="accent" />
        <Text variant="headline" tone="accent" heading>
          {t('settings.privacyHeadline')}
        </Text>
        <Text tone="quiet">{t('settings.privacySummary')}</Text>
      </HeroCard>
      <InfoItem
        icon="smartphone"
        title={t('settings.privacyDeviceTitle')}
        body={t('settings.privacyDeviceBody')}
      />
      <InfoItem
        icon="ios-share"
        title={t('settings.privacyFilesTitle')}
        body={t('settings.privacyFilesBody')}
      />
      <InfoItem
        icon="record-voice-over"
        title={t('settings.privacyVoiceTitle')}
        body={t('settings.privacyVoiceBody')}
      />
    </InnerScreen>
  );
}
