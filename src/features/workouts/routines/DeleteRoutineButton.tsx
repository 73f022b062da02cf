import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/i18n';
import { removeRoutine } from '@/state/routines';
import { useAsyncAction } from '@/state/useAsyncAction';

interface DeleteRoutineButtonProps {
  routineId: string;
  /** Called before navigating to the Programs tab. */
  onDeleted?: () => void;
}

export function DeleteRoutineButton({ routineId, onDeleted }: DeleteRoutineButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    // An open sheet would cover the toast that reports a failure.
    setIsConfirming(false);
    await removeRoutine(routineId);
    onDeleted?.();
    router.dismissTo('/programs');
  });

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('builder.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('builder.deleteTitle')}
        message={t('builder.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
