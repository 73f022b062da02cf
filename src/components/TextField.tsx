import { useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { getWebProps } from './webProps';

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** A quiet line below the field, replaced by `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, hint, error, invalid, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const descriptionId = useId();
  const description = error || hint;

  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
        accessibilityHint={description}
        invalid={invalid || Boolean(error)}
        {...getWebProps({ 'aria-describedby': description ? descriptionId : undefined })}
        {...inputProps}
      />
      <FieldError id={descriptionId} message={error} />
      {hint && !error ? (
        <Text id={descriptionId} variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.xs },
}));
