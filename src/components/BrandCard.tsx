import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useTheme } from '@/theme';

import { Card } from './Card';
import { ExercisePoster } from './ExercisePoster';
import { Text } from './Text';

/** The app's name and purpose. */
export function BrandCard({ overline }: { overline?: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sizes } = useTheme();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.texts}>
        {overline ? (
          <Text variant="bodySmall" tone="quiet">
            {overline}
          </Text>
        ) : null}
        <Text variant="title" tone="accent">
          {t('common.appName')}
        </Text>
        <Text variant="bodySmall" tone="quiet">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <ExercisePoster exerciseId="chinTuck" size={sizes.posterLarge} />
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.minLabelWidth, gap: spacing.xxs },
}));
