import { Row, type RowProps } from '@/components/Row';
import type { Language } from '@/domain/language';
import { useTranslation } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

interface LanguageRowProps extends Pick<RowProps, 'icon' | 'title' | 'onPress'> {
  language: Language | null;
}

export function LanguageRow({ language, ...rowProps }: LanguageRowProps) {
  const { t } = useTranslation();
  const subtitle = language === null ? t('settings.deviceLanguage') : LANGUAGE_NAMES[language];
  return <Row subtitle={subtitle} chevron {...rowProps} />;
}
