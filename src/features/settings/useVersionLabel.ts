import Constants from 'expo-constants';

import { useTranslation } from '@/i18n';

export function useVersionLabel(): string | undefined {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return version && t('settings.version', { version });
}
