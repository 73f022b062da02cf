import { Controller } from 'react-hook-form';

import { TextField } from '@/components/TextField';
import { DIARY_LIMITS } from '@/domain/diary';
import { useTranslation } from '@/i18n';

import type { EntryFieldProps } from './useEntryForm';

/** Has no `maxLength`, which would silently cut the end off pasted text. */
export function NoteField({ control }: EntryFieldProps) {
  const { t, format } = useTranslation();
  const max = DIARY_LIMITS.noteLength;
  return (
    <Controller
      control={control}
      name="note"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('diary.note')}
          placeholder={t('diary.notePlaceholder')}
          value={field.value}
          multiline
          hint={format.ratio([...field.value].length, max)}
          error={fieldState.error && t('diary.issue.noteTooLong', { max })}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
