import { Controller } from 'react-hook-form';

import { SectionDivider } from '@/components/SectionDivider';
import { SectionTitle } from '@/components/SectionTitle';
import { ROUTINE_LIMITS } from '@/domain/routine';
import { useTranslation } from '@/i18n';

import { SecondsField } from './SecondsField';
import type { WorkoutForm } from './useWorkoutForm';

export function RestSection({ control }: Pick<WorkoutForm, 'control'>) {
  const { t } = useTranslation();
  return (
    <>
      <SectionDivider />
      <SectionTitle title={t('builder.rest')} />
      <Controller
        control={control}
        name="restSeconds"
        render={({ field, fieldState }) => (
          <SecondsField
            ref={field.ref}
            subject={t('builder.rest')}
            unitLabel={t('builder.seconds')}
            range={ROUTINE_LIMITS.restSeconds}
            value={field.value}
            invalid={fieldState.invalid}
            onChange={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
    </>
  );
}
