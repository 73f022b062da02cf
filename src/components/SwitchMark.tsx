import { Animated, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

import { useTransitionValue } from './useTransitionValue';

const THUMB_TRAVEL = 20;

/** The mark alone: the enclosing control carries the role and the state. */
export function SwitchMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  const { isRtl } = useTranslation();
  const checkedOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const translateX = useTransitionValue(checked ? checkedOffset : 0);

  return (
    <View style={[styles.track, checked && styles.checkedTrack]}>
      <Animated.View
        style={[styles.thumb, checked && styles.checkedThumb, { transform: [{ translateX }] }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    width: sizes.icon + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: colors.textQuiet,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
