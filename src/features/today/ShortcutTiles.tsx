import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { EXERCISES } from '@/content/exercises';
import { useTranslation } from '@/i18n';
import { createStyles, useFontScale } from '@/theme';

/** At 100% text. Tiles that would be narrower wrap onto separate lines. */
const MIN_TILE_WIDTH = 130;

export function ShortcutTiles() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.tiles}>
      <Tile
        icon="bolt"
        title={t('common.quickWorkout')}
        hint={t('today.quickWorkoutHint', { total: EXERCISES.length })}
        href="/exercises"
      />
      <Tile icon="edit-note" title={t('common.diary')} hint={t('today.diaryHint')} href="/diary" />
    </View>
  );
}

interface TileProps {
  icon: IconName;
  title: string;
  hint: string;
  href: Href;
}

function Tile({ icon, title, hint, href }: TileProps) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Card onPress={() => router.navigate(href)} style={[styles.tile, { flexBasis }]}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" tone="quiet">
          {hint}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
  texts: { alignSelf: 'stretch' },
}));
