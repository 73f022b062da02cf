import { View } from 'react-native';

import { LANGUAGES, type Language } from '@/domain/language';
import { useTranslation } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

import { Row } from './Row';

const collator = new Intl.Collator('en');
const SORTED_LANGUAGES = [...LANGUAGES].sort((first, second) =>
  collator.compare(LANGUAGE_NAMES[first], LANGUAGE_NAMES[second]),
);

export interface LanguagePickerProps {
  label: string;
  /** Null follows `deviceLanguage`. */
  value: Language | null;
  deviceLanguage: Language;
  onChange: (value: Language | null) => void;
}

export function LanguagePicker({ label, value, deviceLanguage, onChange }: LanguagePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label}>
      <Row
        role="radio"
        title={t('settings.deviceLanguage')}
        subtitle={LANGUAGE_NAMES[deviceLanguage]}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      {SORTED_LANGUAGES.map((language) => (
        <Row
          key={language}
          role="radio"
          compact
          title={LANGUAGE_NAMES[language]}
          titleLanguage={language}
          accessibilityLanguage={language}
          selected={value === language}
          onPress={() => onChange(language)}
        />
      ))}
    </View>
  );
}
