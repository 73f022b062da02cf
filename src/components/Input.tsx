import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, getTextStyle, useFillColor, useMaxFontScale, useTheme } from '@/theme';

import { getWebProps } from './webProps';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The filled text box inside TextField and SearchField. */
export function Input({ invalid = false, onFocus, onBlur, style, ...inputProps }: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { language, isRtl } = useTranslation();
  const backgroundColor = useFillColor();
  const maxScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  // A line height pushes the text of a single-line input off centre on iOS.
  const { lineHeight, ...fontStyle } = getTextStyle('body', language, maxScale);

  return (
    <TextInput
      placeholderTextColor={colors.textQuiet}
      maxFontSizeMultiplier={maxScale}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      // iOS number pads have no return key, and get a Done bar only with this hint.
      enterKeyHint={inputProps.multiline ? undefined : 'done'}
      // iOS reveals the caret in the innermost scroll view only, so the field grows instead.
      scrollEnabled={false}
      {...getWebProps({ 'aria-invalid': invalid })}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        fontStyle,
        { backgroundColor, textAlign: isRtl ? 'right' : 'left' },
        inputProps.multiline && [styles.multiline, { lineHeight }],
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  input: {
    width: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    color: colors.text,
    // The border shows focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * sizes.control,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
