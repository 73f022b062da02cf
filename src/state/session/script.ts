import { getExercise } from '@/content/exercises';
import { getRemainingSeconds, getSide, getStep } from '@/domain/player/selectors';
import { summarizeProgress } from '@/domain/player/summary';
import type { Cue, PlayerState } from '@/domain/player/types';
import type { MessageKey, Translate } from '@/i18n';

const COUNT_KEYS = ['coach.countOne', 'coach.countTwo', 'coach.countThree'] as const;
const SIDE_KEYS = { left: 'coach.announceLeft', right: 'coach.announceRight' } as const;

export function getAnnouncementText(player: PlayerState, t: Translate): string {
  if (player.phase === 'switch') return t('coach.switchSides');
  const exercise = getExercise(getStep(player).exerciseId);
  const side = getSide(player);
  return t(side ? SIDE_KEYS[side] : 'coach.announce', {
    title: t(exercise.titleKey),
    instruction: t(exercise.instructionKey),
  });
}

/** Undefined for a cue that is a sound and a vibration alone. */
export function getCueTextKey(player: PlayerState, cue: Cue): MessageKey | undefined {
  switch (cue) {
    case 'countdown':
      return COUNT_KEYS[getRemainingSeconds(player, player.updatedAt) - 1];
    case 'halfway':
      return 'coach.halfway';
    case 'rest':
      return player.stepIndex === player.plan.length - 2 ? 'coach.restBeforeLast' : 'coach.rest';
    default:
      return undefined;
  }
}

export function getClosingTextKey(player: PlayerState): MessageKey {
  return summarizeProgress(player).completed ? 'coach.complete' : 'coach.ended';
}
