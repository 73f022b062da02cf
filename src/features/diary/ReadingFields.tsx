import { Controller, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { getWebProps } from '@/components/webProps';
import { DIARY_LIMITS } from '@/domain/diary';
import { READING_NAMES, type DiaryIssue, type ReadingName } from '@/domain/diarySchema';
import { useTranslation } from '@/i18n';
import { createStyles, useIsNarrow } from '@/theme';

import type { EntryFieldProps } from './useEntryForm';

/** In points at 100% text. In a narrower window, the fields are stacked. */
const SINGLE_LINE_MIN_WIDTH = 320;

/** Fields that share a line are too narrow for a message each, so the messages go below it. */
export function ReadingFields({ control }: EntryFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const isStacked = useIsNarrow(SINGLE_LINE_MIN_WIDTH);

  function getErrorMessage(name: ReadingName): string | undefined {
    const issue = errors[name]?.message as DiaryIssue | undefined;
    return issue && t(`diary.issue.${issue}`, { name: t(`diary.${name}`), ...DIARY_LIMITS[name] });
  }

  return (
    <View style={styles.section}>
      <Text variant="bodySmall" tone="quiet">
        {t('diary.readingsHint')}
      </Text>
      <View style={isStacked ? styles.section : styles.fields}>
        {READING_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            // Correcting one pressure number can clear the error of the other.
            rules={{ deps: [...READING_NAMES] }}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={t(`diary.${name}`)}
                value={field.value}
                inputMode="numeric"
                autoComplete="off"
                invalid={fieldState.invalid}
                error={isStacked ? getErrorMessage(name) : undefined}
                accessibilityHint={getErrorMessage(name)}
                {...(fieldState.invalid &&
                  !isStacked &&
                  getWebProps({ 'aria-describedby': `${name}-error` }))}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                style={!isStacked && styles.field}
              />
            )}
          />
        ))}
      </View>
      {!isStacked &&
        READING_NAMES.map((name) => (
          <FieldError key={name} id={`${name}-error`} message={getErrorMessage(name)} />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
}));
