import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldErrorProps {
  message?: string;
  id?: string;
}

export function FieldError({ message, id }: FieldErrorProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View role="alert" accessible id={id} style={styles.error}>
      <Icon name="error" size={sizes.iconMedium} tone="error" />
      <Text variant="bodySmall" tone="error">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  error: { flexDirection: 'row', gap: spacing.xs },
}));
