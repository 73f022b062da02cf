import { getExercise } from '@/content/exercises';
import type { LockScreenSnapshot } from '@/domain/lockScreen';
import type { Phase } from '@/domain/player/types';
import type { MessageKey, Translator } from '@/i18n';
import type { LockScreenCommand, LockScreenContent } from '@/services/lockScreen';

import { getPlanSummary, getSessionTitle } from '../session/labels';
import type { Session } from '../session/store';

const PHASE_KEYS: Partial<Record<Phase, MessageKey>> = {
  announce: 'player.status.getReady',
  countdown: 'player.status.getReady',
  switch: 'player.switchSides',
  rest: 'player.status.rest',
};

function listStatusKeys({ phase, isPaused, side }: LockScreenSnapshot): MessageKey[] {
  const keys: (MessageKey | undefined)[] = [
    isPaused ? 'player.status.paused' : PHASE_KEYS[phase],
    phase === 'rest' ? 'player.upNext' : undefined,
    side ? `player.side.${side}` : undefined,
  ];
  return keys.filter((key) => key !== undefined);
}

export function createLockScreenContent(
  session: Session,
  snapshot: LockScreenSnapshot,
  translator: Translator,
): LockScreenContent {
  const { t, format } = translator;
  const { stepNumber, stepCount, timer, staleAt } = snapshot;
  const commands: LockScreenCommand[] = [snapshot.isPaused ? 'resume' : 'pause', 'skip'];
  return {
    sessionTitle: getSessionTitle(session.header, translator),
    sessionSummary: getPlanSummary(session.player.plan, translator),
    exerciseTitle: t(getExercise(snapshot.exerciseId).titleKey),
    statusText: format.labels(...listStatusKeys(snapshot).map((key) => t(key))),
    stepText: format.ratio(stepNumber, stepCount),
    stepNumber,
    stepCount,
    timer,
    fixedTimeText: format.duration(snapshot.fixedSeconds),
    staleAt,
    buttons: commands.map((command) => ({ command, label: t(`player.${command}`) })),
  };
}
