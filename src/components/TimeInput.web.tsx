import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { getTextStyle, useFillColor, useTheme } from '@/theme';

import type { TimeInputProps } from './TimeInput.types';

export function TimeInput({ label, value, onChange, testID }: TimeInputProps) {
  const { colors, radii, scheme, sizes, spacing } = useTheme();
  const { language } = useTranslation();
  const backgroundColor = useFillColor();
  const { fontFamily = 'system-ui', fontSize } = getTextStyle('bodyStrong', language);
  // Typing needs a synchronous value, and passes through '' while a part of the time is incomplete.
  const [draft, setDraft] = useState<string | null>(null);

  return (
    <input
      type="time"
      required
      aria-label={label}
      data-testid={testID}
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.value);
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setDraft(null)}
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
