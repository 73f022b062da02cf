import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RATINGS, type Rating } from '@/domain/sessionLog';
import { useTranslation } from '@/i18n';
import { createStyles, useFontScale, useTheme } from '@/theme';

const RATING_ICONS: Readonly<Record<Rating, IconName>> = {
  easy: 'sentiment-very-satisfied',
  right: 'sentiment-satisfied',
  hard: 'sentiment-dissatisfied',
};

/** At 100% text. Options that would be narrower wrap onto separate lines. */
const MIN_OPTION_WIDTH = 84;

interface RatingPickerProps {
  value: Rating | null;
  onChange: (rating: Rating) => void;
}

export function RatingPicker({ value, onChange }: RatingPickerProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { t } = useTranslation();
  const flexBasis = MIN_OPTION_WIDTH * useFontScale();
  return (
    <>
      <Text variant="subhead" heading style={styles.question}>
        {t('feedback.question')}
      </Text>
      <View role="radiogroup" aria-label={t('feedback.question')} style={styles.options}>
        {RATINGS.map((rating) => (
          <Card
            key={rating}
            role="radio"
            selected={rating === value}
            onPress={() => onChange(rating)}
            style={[styles.option, { flexBasis }]}
          >
            <Icon name={RATING_ICONS[rating]} size={sizes.iconLarge} />
            <Text variant="bodyStrong" align="center">
              {t(`common.rating.${rating}`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  question: { marginTop: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
}));
