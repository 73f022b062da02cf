import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { getTextStyle, useFillColor, useTheme } from '@/theme';

import type { TimeInputProps } from './TimeInput.types';

export function TimeInput({ label, value, onChange, testID }: TimeInputProps) {
  const { colors, radii, scheme, sizes, spacing } = useTheme();
  const { language } = useTranslation();
  const backgroundColor = useFillColor();
  const { fontFamily = 'system-ui', fontSize } = getTextStyle('bodyStrong', language);
  // The browser reports '' while a part of the time is cleared. The last whole time returns on blur.
  const [isIncomplete, setIsIncomplete] = useState(false);

  return (
    <input
      type="time"
      required
      aria-label={label}
      data-testid={testID}
      value={isIncomplete ? '' : value}
      onChange={({ target }) => {
        setIsIncomplete(target.value === '');
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setIsIncomplete(false)}
      style={{
        boxSizing: 'border-box',
        minHeight: sizes.touchTarget,
        maxWidth: '100%',
        paddingInline: spacing.md,
        border: 'none',
        borderRadius: radii.md,
        backgroundColor,
        color: colors.text,
        colorScheme: scheme,
        outlineColor: colors.primary,
        fontFamily,
        fontSize,
      }}
    />
  );
}
