import { useMemo } from 'react';

import { Badge } from '@/components/Badge';
import { ExerciseClip } from '@/components/ExerciseClip';
import { PinnedView } from '@/components/PinnedView';
import { getExercise } from '@/content/exercises';
import { getClipTiming } from '@/domain/player/clipTiming';
import { getDisplayedStep, getSide } from '@/domain/player/selectors';
import type { PlayerState } from '@/domain/player/types';
import { useTranslation, type MessageKey } from '@/i18n';
import { getServices } from '@/services';
import { useSettings } from '@/state/settings';
import { createStyles } from '@/theme';

import { usePlayer } from './usePlayer';

function getBadgeKey(player: PlayerState): MessageKey | null {
  if (player.phase === 'rest') return 'player.upNext';
  const side = getSide(player);
  return side && `player.side.${side}`;
}

/** ExerciseClip compares with `Date.now()`, which the Clock service need not equal. */
function toSystemTime(epochMs: number | null): number | null {
  return epochMs === null ? null : epochMs + Date.now() - getServices().clock.now();
}

export function PlayerClip() {
  const styles = useStyles();
  const { t } = useTranslation();
  const videoOn = useSettings((settings) => settings.videoOn);
  const { exerciseId, isMirrored, badgeKey, isPlaying, startedAt } = usePlayer((player) => ({
    exerciseId: getDisplayedStep(player).exerciseId,
    isMirrored: getSide(player) === 'right',
    badgeKey: getBadgeKey(player),
    ...getClipTiming(player),
  }));
  const systemStartedAt = useMemo(() => toSystemTime(startedAt), [startedAt]);
  return (
    <ExerciseClip
      exerciseId={exerciseId}
      label={t('player.demonstration', { title: t(getExercise(exerciseId).titleKey) })}
      playing={isPlaying}
      startedAt={systemStartedAt}
      mirrored={isMirrored}
      videoOn={videoOn}
      style={styles.clip}
      testID="player-clip"
    >
      {badgeKey && (
        <PinnedView style={styles.badge}>
          <Badge variant="hero" label={t(badgeKey)} />
        </PinnedView>
      )}
    </ExerciseClip>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // The instruction scrolls before the clip gets too small for its side badge.
  clip: { flex: 1, minHeight: sizes.posterLarge },
  badge: { position: 'absolute', top: spacing.md, start: spacing.md },
}));
