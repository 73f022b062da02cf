import type { TempoPhase } from '@/domain/player/pacing';
import { getCurrentSegment } from '@/domain/player/schedule';
import {
  getRemainingSeconds,
  getSideRemainingMs,
  getStep,
  getStepProgress,
} from '@/domain/player/selectors';
import type { PlayerState } from '@/domain/player/types';
import type { MessageKey } from '@/i18n';

const BREATH_KEYS: Partial<Record<TempoPhase, MessageKey>> = {
  move: 'coach.inhale',
  return: 'coach.exhale',
};

function getPacingKey(player: PlayerState): MessageKey {
  const phase = getCurrentSegment(player)?.phase ?? 'relax';
  const breathKey = getStep(player).kind === 'breath' ? BREATH_KEYS[phase] : undefined;
  return breathKey ?? `player.status.${phase}`;
}

/** The word under the countdown. */
export function getStatusKey(player: PlayerState, isVoiceAudible: boolean): MessageKey {
  if (player.pauseReason !== null) return 'player.status.paused';
  switch (player.phase) {
    case 'announce':
      return isVoiceAudible ? 'player.status.listen' : 'player.status.read';
    case 'switch':
      return 'player.switchSides';
    case 'countdown':
      return 'player.status.getReady';
    case 'work':
      return getPacingKey(player);
    case 'rest':
      return 'player.status.rest';
    case 'ended':
      return 'common.done';
  }
}

/** How much of the current side or rest has elapsed. */
export function getRingPercent(player: PlayerState): number {
  const { sideSeconds, restSeconds } = getStep(player);
  const fraction =
    player.phase === 'rest'
      ? getStepProgress(player).restMs / (restSeconds * 1000)
      : 1 - getSideRemainingMs(player) / (sideSeconds * 1000);
  return fraction * 100;
}

/**
 * The length of the current side or rest, or the time left while paused. A screen reader speaks
 * each change to the focused element, so a running countdown would talk over the coach.
 */
export function getSpokenSeconds(player: PlayerState): number {
  if (player.pauseReason !== null) return getRemainingSeconds(player, player.updatedAt);
  const { sideSeconds, restSeconds } = getStep(player);
  return player.phase === 'rest' ? restSeconds : sideSeconds;
}
