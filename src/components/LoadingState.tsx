import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useToneColor } from '@/theme';

import { Text } from './Text';

export function LoadingState({ message }: { message?: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = useToneColor('primary');

  return (
    <View style={styles.state}>
      <ActivityIndicator accessible aria-label={t('kit.loading')} size="large" color={color} />
      {message ? (
        <Text tone="quiet" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
}));
