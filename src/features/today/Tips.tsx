import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { DISCLAIMER_TIP_KEY, TIPS } from '@/content/tips';
import { getTipIndex } from '@/domain/dailyTip';
import { isHardTwice } from '@/domain/sessionLog';
import { useTranslation } from '@/i18n';
import { useToday } from '@/state/time';
import { useUserData } from '@/state/userData';
import { createStyles, useTheme } from '@/theme';

export function DailyTip() {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { t } = useTranslation();
  const tip = TIPS[getTipIndex(useToday(), TIPS.length)];
  if (!tip) return null;
  return (
    <Card variant="tint" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="lightbulb" size={sizes.iconMedium} tone="onTint" />
        <Text variant="label" tone="onTint" heading>
          {t('today.tipTitle')}
        </Text>
      </View>
      <FittedText tone="onTint">{t(tip.textKey)}</FittedText>
    </Card>
  );
}

/** Shown after two "hard" answers in a row, until another answer is given. */
export function CautionTip() {
  const { t } = useTranslation();
  const isShown = useUserData(({ recentRatings }) => isHardTwice(recentRatings));
  if (!isShown) return null;
  return (
    <Notice variant="warning" title={t('today.cautionTitle')} message={t(DISCLAIMER_TIP_KEY)} />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
