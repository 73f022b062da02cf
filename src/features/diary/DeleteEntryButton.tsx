import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import type { DiaryEntry } from '@/domain/diary';
import { useTranslation } from '@/i18n';
import { removeDiaryEntry } from '@/state/diary';
import { useAsyncAction } from '@/state/useAsyncAction';

import { getEntryDateLabel } from './entryLabels';
import { EntryValues } from './EntryValues';

export function DeleteEntryButton({ entry }: { entry: DiaryEntry }) {
  const translator = useTranslation();
  const { t, format } = translator;
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAsyncAction(() => {
    // Closed first, so that the sheet cannot cover the toast of a failed write.
    setIsConfirming(false);
    return removeDiaryEntry(entry.id);
  });
  const dateLabel = getEntryDateLabel(entry, translator);
  return (
    <>
      <IconButton
        icon="delete-outline"
        variant="plain"
        label={format.labels(t('common.delete'), dateLabel)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('diary.deleteTitle')}
        message={dateLabel}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={() => removal.run()}
        onCancel={() => setIsConfirming(false)}
      >
        <EntryValues values={entry} />
      </ConfirmSheet>
    </>
  );
}
