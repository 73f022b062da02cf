import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

import { InfoItem } from './InfoItem';
import { Text } from './Text';

/** The wellbeing disclaimer, and when to get medical help. */
export function SafetyAdvice() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <View style={{ gap: spacing.md }}>
      <Text>{t('onboarding.disclaimer')}</Text>
      <InfoItem
        icon="medical-services"
        title={t('onboarding.askTitle')}
        body={t('onboarding.askBody')}
      />
      <WarningSigns />
    </View>
  );
}

/** The symptoms that need a doctor, and those that need emergency services. */
export function WarningSigns() {
  const { t } = useTranslation();
  return (
    <>
      <InfoItem
        icon="front-hand"
        title={t('onboarding.stopTitle')}
        body={t('onboarding.stopBody')}
      />
      <InfoItem
        icon="call"
        variant="dangerTint"
        title={t('onboarding.emergencyTitle')}
        body={t('onboarding.emergencyBody')}
      />
    </>
  );
}
