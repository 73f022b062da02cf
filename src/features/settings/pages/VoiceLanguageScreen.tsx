import { InnerScreen } from '@/components/InnerScreen';
import { LanguagePicker } from '@/components/LanguagePicker';
import { VoiceSampleButton } from '@/components/VoiceSampleButton';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';
import { useVoiceLanguageChoice } from '@/state/voice/useVoiceLanguageChoice';

export function VoiceLanguageScreen() {
  const { t } = useTranslation();
  const { pickerProps, sampleProps } = useVoiceLanguageChoice();
  const title = t('settings.voiceLanguage');
  return (
    <InnerScreen title={title} onBack={goBack} footer={<VoiceSampleButton {...sampleProps} />}>
      <LanguagePicker label={title} {...pickerProps} />
    </InnerScreen>
  );
}
