import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { matchesConfirmationWord } from '@/domain/confirmationWord';
import { useTranslation, type MessageKey } from '@/i18n';
import { deleteAllData } from '@/state/deleteAllData';
import { showToast } from '@/state/toast';
import { useAsyncAction } from '@/state/useAsyncAction';

import { getOverwriteErrorKey } from './errorMessages';

async function deleteDataAndShowToast(): Promise<void> {
  await deleteAllData();
  showToast('success', 'data.deleted');
}

export function DeleteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [errorKey, setErrorKey] = useState<MessageKey | null>(null);
  const deletion = useAsyncAction(deleteDataAndShowToast, (error) =>
    setErrorKey(getOverwriteErrorKey(error, 'data.deleteFailed')),
  );
  const word = t('data.deleteWord');

  const handleCloseRequest = () => {
    if (!deletion.isPending) onClose();
  };

  // The field is in the footer, so that the keyboard hides neither it nor its button.
  const footer = (
    <>
      <TextField
        label={t('data.deletePrompt', { word })}
        value={typedText}
        onChangeText={setTypedText}
        error={errorKey ? t(errorKey) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label={t('data.deleteConfirm')}
        disabled={!matchesConfirmationWord(typedText, word)}
        loading={deletion.isPending}
        onPress={() => deletion.run()}
      />
    </>
  );

  return (
    <Sheet visible title={t('data.deleteAll')} onClose={handleCloseRequest} footer={footer}>
      <Text tone="quiet">{t('data.deleteBody')}</Text>
      <Notice variant="warning" message={t('data.deleteSubscription')} />
    </Sheet>
  );
}
