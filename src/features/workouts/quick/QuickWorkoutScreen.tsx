import { useEffect } from 'react';

import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';

import { openDraftSession, useQuickDraft } from './quickDraft';
import { quickDraftSchema } from '../editor/draftSchema';
import { useWorkoutForm } from '../editor/useWorkoutForm';
import { WorkoutEditor } from '../editor/WorkoutEditor';

export function QuickWorkoutScreen() {
  const { t } = useTranslation();
  const form = useWorkoutForm(quickDraftSchema, useQuickDraft.getState);

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => useQuickDraft.setState(values),
    });
  }, [form]);

  return (
    <WorkoutEditor
      form={form}
      title={t('common.quickWorkout')}
      submitButton={{ label: t('common.start'), icon: 'play-arrow' }}
      onSubmit={openDraftSession}
      onBack={goBack}
    />
  );
}
