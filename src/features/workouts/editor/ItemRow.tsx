import { memo } from 'react';
import { View } from 'react-native';

import { ExercisePoster } from '@/components/ExercisePoster';
import { FittedText } from '@/components/FittedText';
import { IconButton } from '@/components/IconButton';
import { getExercise } from '@/content/exercises';
import { MAX_SIDE_SECONDS, MIN_SIDE_SECONDS } from '@/domain/plan';
import { useTranslation } from '@/i18n';
import { createStyles, useIsNarrow } from '@/theme';

import { DragHandle } from './DragHandle';
import { SecondsField } from './SecondsField';
import { SwipeToRemove } from './SwipeToRemove';
import type { ItemActions } from './useItemList';

const SECONDS_RANGE = { min: MIN_SIDE_SECONDS, max: MAX_SIDE_SECONDS };

/** The form clones its items on each change, so `memo` needs their fields as separate props. */
interface ItemRowProps {
  itemKey: string;
  exerciseId: string;
  seconds: string;
  invalid: boolean;
  actions: ItemActions;
  onOpenOptions: (itemKey: string) => void;
}

export const ItemRow = memo(function ItemRow({
  itemKey,
  exerciseId,
  seconds,
  invalid,
  actions,
  onOpenOptions,
}: ItemRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { titleKey, bilateral } = getExercise(exerciseId);
  const title = t(titleKey);
  const removeItem = () => actions.removeItem(itemKey);
  const openOptions = () => onOpenOptions(itemKey);

  return (
    <SwipeToRemove onRemove={removeItem}>
      <View style={styles.row}>
        {!isNarrow && <ExercisePoster exerciseId={exerciseId} style={styles.poster} />}
        <View style={styles.details}>
          <View style={styles.titleLine}>
            <FittedText variant="bodyStrong" testID="editor-item-title" style={styles.title}>
              {title}
            </FittedText>
            <IconButton
              icon="more-horiz"
              variant="plain"
              label={t('builder.options', { title })}
              onPress={openOptions}
            />
            <DragHandle
              title={title}
              onMoveBy={(offset) => actions.moveItem(itemKey, offset)}
              onRemove={removeItem}
              onActivate={openOptions}
            />
          </View>
          <SecondsField
            ref={(input) => actions.registerInput(itemKey, input)}
            subject={title}
            unitLabel={t(bilateral ? 'builder.secondsPerSide' : 'builder.seconds')}
            range={SECONDS_RANGE}
            value={seconds}
            invalid={invalid}
            onChange={(text) => actions.setSeconds(itemKey, text)}
            onBlur={actions.validateItems}
          />
        </View>
      </View>
    </SwipeToRemove>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.screen,
  },
  poster: { marginTop: spacing.md, marginEnd: spacing.md },
  details: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: spacing.xs },
}));
