import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useToneColor } from '@/theme';

export function LoadingState() {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = useToneColor('primary');

  return (
    <View style={styles.state}>
      <ActivityIndicator accessible aria-label={t('kit.loading')} size="large" color={color} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
}));
