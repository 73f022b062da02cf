import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { CATEGORIES, type Category } from '@/domain/exercise';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

interface CategoryChipsProps {
  /** Null selects every category. */
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('catalog.category')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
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
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
