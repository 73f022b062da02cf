import { router } from 'expo-router';
import { Controller } from 'react-hook-form';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SectionDivider } from '@/components/SectionDivider';
import { TextField } from '@/components/TextField';
import { ROUTINE_LIMITS, type Routine } from '@/domain/routine';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';
import { requestRoutineAccess } from '@/state/routineAccess';
import { saveRoutine } from '@/state/routines';
import { useDiscardGuard } from '@/state/useDiscardGuard';

import { BuilderGate } from './BuilderGate';
import { DeleteRoutineButton } from './DeleteRoutineButton';
import { RoutineLoader } from './RoutineLoader';
import { createDraft, EMPTY_DRAFT, type Workout } from '../editor/draft';
import { routineDraftSchema } from '../editor/draftSchema';
import { useWorkoutForm } from '../editor/useWorkoutForm';
import { WorkoutEditor } from '../editor/WorkoutEditor';

export function NewRoutineScreen() {
  return <Builder />;
}

export function EditRoutineScreen() {
  return <RoutineLoader component={Builder} />;
}

function Builder({ routine }: { routine?: Routine }) {
  const { t } = useTranslation();
  const title = t(routine ? 'builder.editTitle' : 'builder.newTitle');
  return (
    <BuilderGate title={title}>
      <BuilderForm title={title} routine={routine} />
    </BuilderGate>
  );
}

function BuilderForm({ title, routine }: { title: string; routine?: Routine }) {
  const { t } = useTranslation();
  const form = useWorkoutForm(routineDraftSchema, () =>
    routine ? createDraft(routine) : EMPTY_DRAFT,
  );
  const { allowLeaving, sheetProps } = useDiscardGuard(form.formState.isDirty);

  async function saveDraft(workout: Workout) {
    if (!(await requestRoutineAccess())) return;
    const routineId = await saveRoutine(workout, routine?.id);
    allowLeaving();
    router.dismissTo(`/routines/${routineId}`);
  }

  return (
    <WorkoutEditor
      form={form}
      title={title}
      backKind="close"
      trailing={routine && <DeleteRoutineButton routineId={routine.id} onDeleted={allowLeaving} />}
      submitButton={{ label: t('common.save') }}
      onSubmit={saveDraft}
      onBack={goBack}
    >
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('builder.name')}
            placeholder={t('builder.namePlaceholder')}
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error && t('builder.errors.name', { max: ROUTINE_LIMITS.nameLength })}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <SectionDivider />
      <ConfirmSheet {...sheetProps} />
    </WorkoutEditor>
  );
}
