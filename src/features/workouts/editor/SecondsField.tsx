import { useId } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Input, type InputProps } from '@/components/Input';
import { Text } from '@/components/Text';
import { getWebProps } from '@/components/webProps';
import { parseWholeNumber } from '@/domain/wholeNumber';
import { useTranslation } from '@/i18n';
import { createStyles, useFontScale, useTheme } from '@/theme';

const STEP_SECONDS = 5;
/** In points at 100% text. With less room, the unit moves below the stepper. */
const MIN_UNIT_WIDTH = 84;

interface SecondsFieldProps extends Pick<InputProps, 'ref' | 'invalid' | 'onBlur'> {
  /** What is being timed, for screen readers. */
  subject: string;
  unitLabel: string;
  range: { readonly min: number; readonly max: number };
  value: string;
  onChange: (text: string) => void;
}

/** A duration that can be typed or stepped. A step always gives a value inside `range`. */
export function SecondsField({
  subject,
  unitLabel,
  range,
  onChange,
  ...inputProps
}: SecondsFieldProps) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const errorId = useId();
  const { sizes } = useTheme();
  const fontScale = useFontScale();
  const seconds = parseWholeNumber(inputProps.value) ?? 0;
  const spokenValue = { text: t('common.seconds', { seconds }) };
  const error = inputProps.invalid ? t('builder.errors.seconds', range) : undefined;

  function stepSeconds(delta: number) {
    onChange(String(Math.min(range.max, Math.max(range.min, seconds + delta))));
  }

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={t('kit.decrease', { name: subject })}
            accessibilityValue={spokenValue}
            disabled={seconds <= range.min}
            onPress={() => stepSeconds(-STEP_SECONDS)}
          />
          <Input
            aria-label={format.labels(subject, unitLabel)}
            accessibilityHint={error}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={onChange}
            style={[styles.input, { width: sizes.control * fontScale }]}
            {...getWebProps({ 'aria-describedby': error && errorId })}
            {...inputProps}
          />
          <IconButton
            icon="add"
            label={t('kit.increase', { name: subject })}
            accessibilityValue={spokenValue}
            disabled={seconds >= range.max}
            onPress={() => stepSeconds(STEP_SECONDS)}
          />
        </View>
        <Text
          variant="caption"
          tone="quiet"
          aria-hidden
          style={[styles.unit, { flexBasis: MIN_UNIT_WIDTH * fontScale }]}
        >
          {unitLabel}
        </Text>
      </View>
      <FieldError id={errorId} message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  input: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.none,
    textAlign: 'center',
  },
  unit: { flexGrow: 1, flexShrink: 0 },
}));
