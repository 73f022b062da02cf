import { View } from 'react-native';

import { TimingScaleRow } from '@/components/TimingScaleRow';
import { useTranslation } from '@/i18n';
import { updateSettings, useSettings } from '@/state/settings';

import { SettingsSection } from './SettingsSection';
import { SettingSwitch } from './SettingSwitch';

export function SessionSection() {
  const { t } = useTranslation();
  const timingPercent = useSettings((settings) => settings.timingPercent);
  return (
    <SettingsSection title={t('settings.sessions')}>
      <View>
        <TimingScaleRow
          icon="timer"
          value={timingPercent}
          onChange={(percent) => void updateSettings({ timingPercent: percent })}
        />
        <SettingSwitch name="soundOn" icon="music-note" title={t('settings.sound')} />
        <SettingSwitch name="hapticsOn" icon="vibration" title={t('settings.haptics')} />
        <SettingSwitch
          name="videoOn"
          icon="videocam"
          title={t('settings.video')}
          subtitle={t('settings.videoHint')}
        />
      </View>
    </SettingsSection>
  );
}
