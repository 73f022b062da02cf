import { InnerScreen } from '@/components/InnerScreen';
import { LanguagePicker } from '@/components/LanguagePicker';
import { useTranslation } from '@/i18n';
import { resolveLanguage } from '@/state/language';
import { goBack } from '@/state/navigation';
import { updateSettings, useSettings } from '@/state/settings';

export function InterfaceLanguageScreen() {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.interfaceLanguage);
  const title = t('settings.interfaceLanguage');
  return (
    <InnerScreen title={title} onBack={goBack}>
      <LanguagePicker
        label={title}
        value={language}
        deviceLanguage={resolveLanguage(null)}
        onChange={(interfaceLanguage) => void updateSettings({ interfaceLanguage })}
      />
    </InnerScreen>
  );
}
