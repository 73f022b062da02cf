import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { PAIN_LEVELS } from '@/domain/shortcut';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

/** No pain has a row of its own, above two rows of five. */
const ROWS = [PAIN_LEVELS.slice(0, 1), PAIN_LEVELS.slice(1, 6), PAIN_LEVELS.slice(6)];

interface PainPickerProps {
  label: string;
  value: number | null;
  onChange: (pain: number) => void;
}

export function PainPicker({ label, value, onChange }: PainPickerProps) {
  const styles = useStyles();
  const { format } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {ROWS.map((levels, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {levels.map((pain) => (
            <Card
              key={pain}
              role="radio"
              selected={pain === value}
              onPress={() => onChange(pain)}
              style={styles.option}
            >
              <Text variant="subhead" tabular>
                {format.number(pain)}
              </Text>
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  grid: { gap: spacing.sm, marginVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.dayCell,
    padding: spacing.none,
    borderRadius: radii.lg,
  },
}));
