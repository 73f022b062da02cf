import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { CATEGORIES, type Category } from '@/domain/exercise';
import { useTranslation } from '@/i18n';
import { createStyles, useIsNarrow, useTheme } from '@/theme';

interface CategoryChipsProps {
  /** Null selects every category. */
  value: Category | null;
  onChange: (category: Category | null) => void;
}

/** Scrolls on a phone. Wraps in a wide window, where the column's edge would cut a chip. */
export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isScrollable = useIsNarrow(useTheme().sizes.column);
  const chips = (
    <View
      role="radiogroup"
      aria-label={t('catalog.category')}
      style={[styles.chips, !isScrollable && styles.wrapping]}
    >
      {[null, ...CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={t(category ? `categories.${category}.shortTitle` : 'catalog.allCategories')}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
}));
