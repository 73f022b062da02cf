import { router } from 'expo-router';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n';
import { useStreaks } from '@/state/useStreaks';
import { createStyles } from '@/theme';

export function StreakButton() {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const { current } = useStreaks();
  return (
    <Touchable
      aria-label={t('common.streakDays', { count: current })}
      onPress={() => router.navigate('/progress')}
      style={styles.pill}
    >
      <Icon name="local-fire-department" tone="primary" />
      <Text variant="bodyStrong" tone="onTint" tabular testID="today-streak">
        {format.number(current)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
