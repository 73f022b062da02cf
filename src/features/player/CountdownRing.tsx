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
const RING_SIZES = { regular: 168, compact: 136 };

export function CountdownRing() {
  const styles = useStyles();
  const { colors, motion, sizes, spacing } = useTheme();
  const { t, format } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const isVoiceAudible = useIsVoiceAudible();
  const { seconds, percent, statusKey, canCut, spokenSeconds } = usePlayer((player) => ({
    seconds: player.phase === 'ended' ? 0 : getRemainingSeconds(player, player.updatedAt),
    percent: getRingPercent(player),
    statusKey: getStatusKey(player, isVoiceAudible),
    canCut: isAnnouncing(player),
    spokenSeconds: getSpokenSeconds(player),
  }));
  const isRegular = width >= REGULAR_MIN_WINDOW.width && height >= REGULAR_MIN_WINDOW.height;
  const hasMinutes = seconds >= 60;

  return (
    <View>
      <AnimatedCircularProgress
        size={isRegular ? RING_SIZES.regular : RING_SIZES.compact}
        width={spacing.sm + spacing.xxs}
        fill={percent}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : motion.slow}
        tintColor={colors.primary}
        backgroundColor={colors.card}
      />
      <View
        accessible
        role="timer"
        aria-label={t('common.seconds', { seconds: spokenSeconds })}
        style={[styles.overlay, styles.content]}
      >
        <Text
          variant={isRegular && !hasMinutes ? 'display' : 'title'}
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
            <Icon name="graphic-eq" size={sizes.iconSmall} tone="quiet" />
          )}
          <Text
            variant="label"
            tone="quiet"
            align="center"
            maxFontSizeMultiplier={1.2}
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
  overlay: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.pill },
  content: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    maxWidth: '100%',
  },
  pressed: { borderWidth: sizes.border, borderColor: colors.primary },
}));
