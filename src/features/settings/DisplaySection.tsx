import { router } from 'expo-router';

import { SegmentedControl } from '@/components/SegmentedControl';
import { APPEARANCES } from '@/domain/settings';
import { useTranslation } from '@/i18n';
import { updateSettings, useSettings } from '@/state/settings';

import { LanguageRow } from './LanguageRow';
import { SettingsSection } from './SettingsSection';

export function DisplaySection() {
  const { t } = useTranslation();
  const { appearance, interfaceLanguage } = useSettings();
  return (
    <SettingsSection title={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => void updateSettings({ appearance: value })}
      />
      <LanguageRow
        icon="language"
        title={t('settings.interfaceLanguage')}
        language={interfaceLanguage}
        onPress={() => router.navigate('/settings/language')}
      />
    </SettingsSection>
  );
}
