import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { DiaryValues } from '@/domain/diary';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

/** The recorded values of an entry. A null value is left out. The readings wrap as a group. */
export function EntryValues({ values }: { values: DiaryValues }) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const { comfort, stiffness, headache, systolic, diastolic, pulse } = values;
  return (
    <View style={styles.values}>
      <LabelledValue label={t('diary.comfort')} value={format.number(comfort)} />
      {stiffness !== null && (
        <LabelledValue label={t('diary.stiffness')} value={format.number(stiffness)} />
      )}
      {headache !== null && (
        <LabelledValue
          label={t('diary.headache')}
          value={t(headache ? 'common.yes' : 'common.no')}
        />
      )}
      {(systolic !== null || pulse !== null) && (
        <View style={styles.values}>
          {systolic !== null && diastolic !== null && (
            <LabelledValue label={t('diary.pressure')} value={format.ratio(systolic, diastolic)} />
          )}
          {pulse !== null && (
            <LabelledValue label={t('diary.pulse')} value={format.number(pulse)} />
          )}
        </View>
      )}
    </View>
  );
}

function LabelledValue({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View style={styles.value}>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text variant="subhead" tone="primary" tabular ltr>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  value: { maxWidth: '100%' },
}));
