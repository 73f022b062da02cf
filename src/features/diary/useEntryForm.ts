import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type Control, type SubmitErrorHandler } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { needsPressureNotice, type DiaryValues } from '@/domain/diary';
import { diaryFormSchema, toDiaryFormInput, type DiaryFormInput } from '@/domain/diarySchema';
import { saveDiaryEntry } from '@/state/diary';
import { showToast } from '@/state/toast';
import { useAsyncAction } from '@/state/useAsyncAction';
import { useDiscardGuard } from '@/state/useDiscardGuard';

export interface EntryFieldProps {
  control: Control<DiaryFormInput, unknown, DiaryValues>;
}

export function goToDiary(): void {
  router.dismissTo('/diary');
}

export function useEntryForm(
  entryId: string,
  initialValues: DiaryValues,
  onInvalid: SubmitErrorHandler<DiaryFormInput>,
) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(diaryFormSchema),
    defaultValues: toDiaryFormInput(initialValues),
  });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);

  async function saveValues(values: DiaryValues): Promise<void> {
    await saveDiaryEntry(entryId, values);
    discardGuard.allowLeaving();
    Keyboard.dismiss();
    if (needsPressureNotice(values, initialValues)) {
      setIsNoticeVisible(true);
    } else {
      showToast('success', 'diary.saved');
      goToDiary();
    }
  }

  function closeNotice(): void {
    setIsNoticeVisible(false);
    goToDiary();
  }

  return {
    control,
    submission: useAsyncAction(() => handleSubmit(saveValues, onInvalid)()),
    discardSheetProps: discardGuard.sheetProps,
    noticeSheetProps: { visible: isNoticeVisible, onClose: closeNotice },
  };
}
