import { router } from 'expo-router';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { useTranslation } from '@/i18n';

import { SettingsSection } from './SettingsSection';
import { useVersionLabel } from './useVersionLabel';

export function AboutSection() {
  const { t } = useTranslation();
  const versionLabel = useVersionLabel();
  return (
    <SettingsSection title={t('settings.about')}>
      <View>
        <Row
          icon="health-and-safety"
          title={t('settings.safety')}
          chevron
          onPress={() => router.navigate('/settings/disclaimer')}
        />
        <Row
          icon="lock"
          title={t('settings.privacy')}
          chevron
          onPress={() => router.navigate('/settings/privacy')}
        />
        <Row
          icon="info"
          title={t('settings.aboutApp')}
          subtitle={versionLabel}
          chevron
          onPress={() => router.navigate('/settings/about')}
        />
      </View>
    </SettingsSection>
  );
}
