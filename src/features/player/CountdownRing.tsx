import { useWindowDimensions, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getRemainingSeconds, isAnnouncing } from '@/domain/player/selectors';
import { useTranslation } from '@/i18n';
import { sendPlayerCommand } from '@/state/session/store';
import { createStyles, useReducedMotion, useTheme } from '@/theme';

import { getRingPercent, getSpokenSeconds, getStatusKey } from './ringContent';
import { useIsVoiceAudible } from './useIsVoiceAudible';
import { usePlayer } from './usePlayer';

const REGULAR_MIN_WINDOW = { width: 360, height: 700 };
/** The ring's diameter, and the text variants for a countdown in seconds, in m:ss, and the status. */
const RING_LAYOUTS = {
  regular: { diameter: 168, seconds: 'display', minutes: 'displaySmall', status: 'bodyStrong' },
  compact: { diameter: 136, seconds: 'displaySmall', minutes: 'title', status: 'label' },
} as const;
/** Two lines of status must fit inside the ring. */
const MAX_STATUS_SCALE = 1.1;

export function CountdownRing() {
  const styles = useStyles();
  const { colors, motion, sizes, spacing } = useTheme();
  const { t, format } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const isVoiceAudible = useIsVoiceAudible();
  const { seconds, percent, statusKey, canCut, isPaused, isResting, spokenSeconds } = usePlayer(
    (player) => ({
      seconds: player.phase === 'ended' ? 0 : getRemainingSeconds(player, player.updatedAt),
      percent: getRingPercent(player),
      statusKey: getStatusKey(player, isVoiceAudible),
      canCut: isAnnouncing(player),
      isPaused: player.pauseReason !== null,
      isResting: player.phase === 'rest',
      spokenSeconds: getSpokenSeconds(player),
    }),
  );
  const isRegular = width >= REGULAR_MIN_WINDOW.width && height >= REGULAR_MIN_WINDOW.height;
  const layout = isRegular ? RING_LAYOUTS.regular : RING_LAYOUTS.compact;
  const hasMinutes = seconds >= 60;

  return (
    <View style={isResting && styles.resting}>
      <AnimatedCircularProgress
        size={layout.diameter}
        width={spacing.sm + spacing.xxs}
        fill={percent}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : motion.slow}
        tintColor={isPaused ? colors.textQuiet : colors.primary}
        backgroundColor={colors.card}
      />
      <View
        accessible
        role="timer"
        aria-label={t('common.seconds', { seconds: spokenSeconds })}
        style={[styles.overlay, styles.content]}
      >
        <Text
          variant={hasMinutes ? layout.minutes : layout.seconds}
          tone={isPaused ? 'quiet' : 'default'}
          align="center"
          tabular
          ltr
          aria-hidden
          maxFontSizeMultiplier={1}
          testID="player-countdown"
        >
          {hasMinutes ? format.duration(seconds) : format.number(seconds)}
        </Text>
        <View aria-hidden style={styles.status}>
          {statusKey === 'player.status.listen' && (
            <Icon name="graphic-eq" size={sizes.iconSmall} />
          )}
          <Text
            variant={layout.status}
            align="center"
            maxFontSizeMultiplier={MAX_STATUS_SCALE}
            testID="player-status"
          >
            {t(statusKey)}
          </Text>
        </View>
      </View>
      {canCut && (
        <Touchable
          aria-label={t('player.startNow')}
          onPress={() => sendPlayerCommand('cutAnnouncement')}
          style={styles.overlay}
          pressedStyle={styles.pressed}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  resting: { borderRadius: radii.pill, backgroundColor: colors.tint },
  overlay: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.pill },
  content: { alignItems: 'center', justifyContent: 'center' },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    // The ring's inner width at the height of the status.
    maxWidth: '72%',
  },
  pressed: { borderWidth: sizes.border, borderColor: colors.primary },
}));
