import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

import { IconButton } from './IconButton';

export interface ClearButtonProps {
  fieldLabel: string;
  onPress: () => void;
}

/** Returns an optional field to unanswered. */
export function ClearButton({ fieldLabel, onPress }: ClearButtonProps) {
  const { sizes } = useTheme();
  const { t, format } = useTranslation();
  return (
    <IconButton
      icon="close"
      size={sizes.chip}
      label={format.labels(t('catalog.clearSelection'), fieldLabel)}
      onPress={onPress}
      style={{ padding: (sizes.touchTarget - sizes.chip) / 2 }}
    />
  );
}
