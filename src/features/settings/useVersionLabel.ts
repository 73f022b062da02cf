import Constants from 'expo-constants';

import { useTranslation } from '@/i18n';

export function useVersionLabel(): string {
  const { t } = useTranslation();
  return t('settings.version', { version: Constants.expoConfig?.version ?? '' });
}
