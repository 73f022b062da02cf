import { useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useTranslation } from '@/i18n';

import { useLeaveGuard } from './useLeaveGuard';

/** Asks before any navigation discards a form. Spread `sheetProps` on a ConfirmSheet. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useLeaveGuard(hasUnsavedChanges, (action) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    /** Call after saving, before navigating away. */
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    sheetProps: {
      visible: blockedAction !== null,
      title: t('common.discardTitle'),
      message: t('common.discardBody'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
      onCancel: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
