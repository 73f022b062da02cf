import { Button } from '@/components/Button';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Text } from '@/components/Text';
import { VoiceSampleButton } from '@/components/VoiceSampleButton';
import { useTranslation } from '@/i18n';
import { useVoiceLanguageChoice } from '@/state/voice/useVoiceLanguageChoice';

import { OnboardingStep } from './OnboardingStep';

export function VoiceStep({ onBack, onContinue }: { onBack: () => void; onContinue: () => void }) {
  const { t } = useTranslation();
  const { pickerProps, sampleProps } = useVoiceLanguageChoice();
  const footer = (
    <>
      <VoiceSampleButton {...sampleProps} />
      <Button label={t('common.continue')} onPress={onContinue} />
    </>
  );
  return (
    <OnboardingStep stepNumber={2} onBack={onBack} footer={footer}>
      <Text variant="headline" heading>
        {t('onboarding.voiceTitle')}
      </Text>
      <Text tone="quiet">{t('onboarding.voiceBody')}</Text>
      <LanguagePicker label={t('settings.voiceLanguage')} {...pickerProps} />
    </OnboardingStep>
  );
}
