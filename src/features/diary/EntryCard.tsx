import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { isHighPressure, type DiaryEntry } from '@/domain/diary';
import { useTranslation } from '@/i18n';
import { createStyles, useTheme } from '@/theme';

import { DeleteEntryButton } from './DeleteEntryButton';
import { getEntryTimeLabel } from './entryLabels';
import { EntryValues } from './EntryValues';

const NOTE_PREVIEW_LINES = 3;

export const EntryCard = memo(function EntryCard({ item: entry }: { item: DiaryEntry }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const translator = useTranslation();
  const { t } = translator;
  return (
    <View testID="diary-entry" style={styles.container}>
      <Card
        accessibilityHint={t('diary.editEntry')}
        onPress={() =>
          router.navigate({ pathname: '/diary/[entryId]', params: { entryId: entry.id } })
        }
        style={styles.card}
      >
        <View style={styles.header}>
          <FittedText variant="label" style={styles.time}>
            {getEntryTimeLabel(entry, translator)}
          </FittedText>
          <Icon name="edit" size={sizes.iconMedium} />
        </View>
        <View style={styles.body}>
          <EntryValues values={entry} />
          {isHighPressure(entry) && (
            <View style={styles.warning}>
              <Icon name="warning" size={sizes.iconMedium} tone="warning" />
              <Text variant="bodySmall" tone="warning">
                {t('diary.highPressureTitle')}
              </Text>
            </View>
          )}
          {entry.note !== '' && (
            <Text variant="bodySmall" numberOfLines={NOTE_PREVIEW_LINES}>
              {entry.note}
            </Text>
          )}
        </View>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <View style={styles.deleteButton}>
        <DeleteEntryButton entry={entry} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { marginVertical: spacing.xs },
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingEnd: sizes.touchTarget,
  },
  time: { flex: 1 },
  body: { gap: spacing.sm },
  warning: { flexDirection: 'row', gap: spacing.xs },
  deleteButton: { position: 'absolute', top: spacing.xs, end: spacing.xs },
}));
