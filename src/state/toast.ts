import Toast from 'react-native-toast-message';

import { getTranslator, type Translate } from '@/i18n';

export function showToast(
  type: 'info' | 'success' | 'error',
  ...message: Parameters<Translate>
): void {
  Toast.show({ type, text1: getTranslator().t(...message) });
}

export function showSaveError(): void {
  showToast('error', 'common.saveFailed');
}
