import { useEffect } from 'react';

import { useTranslation } from '@/i18n';
import { goBack, openSession } from '@/state/navigation';
import { isSessionOpen, useSessionStore } from '@/state/session/store';

import { clearQuickDraft, useQuickDraft } from './quickDraft';
import { quickDraftSchema } from '../editor/draftSchema';
import { useWorkoutForm } from '../editor/useWorkoutForm';
import { WorkoutEditor } from '../editor/WorkoutEditor';

export function QuickWorkoutScreen() {
  const { t } = useTranslation();
  const form = useWorkoutForm(quickDraftSchema, useQuickDraft.getState);
  const hasStarted = useSessionStore(({ session }) => isSessionOpen(session));

  useEffect(() => {
    if (hasStarted) {
      clearQuickDraft();
      return undefined;
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => useQuickDraft.setState(values),
    });
  }, [form, hasStarted]);

  return (
    <WorkoutEditor
      form={form}
      title={t('common.quickWorkout')}
      submitButton={{ label: t('common.start'), icon: 'play-arrow' }}
      onSubmit={({ items }) => openSession({ kind: 'quick', items })}
      onBack={goBack}
    />
  );
}
