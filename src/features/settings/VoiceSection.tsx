import { router } from 'expo-router';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Stepper } from '@/components/Stepper';
import { VoiceSampleButton } from '@/components/VoiceSampleButton';
import { VOICE_RATE_PERCENT } from '@/domain/settings';
import { useTranslation } from '@/i18n';
import { updateSettings, useSettings } from '@/state/settings';
import { useSpeechSample } from '@/state/voice/useSpeechSample';

import { LanguageRow } from './LanguageRow';
import { SettingsSection } from './SettingsSection';
import { SettingSwitch } from './SettingSwitch';

export function VoiceSection() {
  const { t, format } = useTranslation();
  const { voiceLanguage, voiceRatePercent } = useSettings();
  const sample = useSpeechSample();

  const changeRate = (percent: number) => {
    sample.stopSample();
    void updateSettings({ voiceRatePercent: percent });
  };

  return (
    <SettingsSection title={t('settings.voice')}>
      <View>
        <SettingSwitch
          name="voiceOn"
          icon="record-voice-over"
          title={t('player.voice')}
          subtitle={t('settings.voiceHint')}
        />
        <SettingSwitch
          name="spokenPacingOn"
          icon="graphic-eq"
          title={t('settings.spokenPacing')}
          subtitle={t('settings.spokenPacingHint')}
        />
        <LanguageRow
          icon="translate"
          title={t('settings.voiceLanguage')}
          language={voiceLanguage}
          onPress={() => router.navigate('/settings/voice-language')}
        />
        <Row
          icon="speed"
          title={t('settings.voiceSpeed')}
          trailing={
            <Stepper
              {...VOICE_RATE_PERCENT}
              label={t('settings.voiceSpeed')}
              value={voiceRatePercent}
              valueText={format.percent(voiceRatePercent)}
              onChange={changeRate}
            />
          }
        />
      </View>
      <VoiceSampleButton {...sample} />
    </SettingsSection>
  );
}
