import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { getExercise } from '@/content/exercises';
import type { Checkpoint } from '@/domain/checkpoint';
import { getStep } from '@/domain/player/selectors';
import { useTranslation } from '@/i18n';
import { openResumableSession } from '@/state/navigation';
import { getSessionTitle } from '@/state/session/labels';
import { endResumableSession } from '@/state/session/recovery';
import { useAsyncAction } from '@/state/useAsyncAction';

async function endSessionAndOpenFeedback(): Promise<void> {
  const logId = await endResumableSession();
  if (logId) router.navigate(`/feedback/${logId}`);
}

export function ResumeCard({ checkpoint: { header, progress } }: { checkpoint: Checkpoint }) {
  const translator = useTranslation();
  const { t } = translator;
  const ending = useAsyncAction(endSessionAndOpenFeedback);
  const exercise = getExercise(getStep(progress).exerciseId);
  return (
    <HeroCard>
      <HeroHeading
        overline={getSessionTitle(header, translator)}
        title={t('today.resumeTitle')}
        lines={[
          t(exercise.titleKey),
          t('player.stepOfTotal', { step: progress.stepIndex + 1, total: progress.plan.length }),
        ]}
        exerciseId={exercise.id}
        icon="pause"
      />
      <Button
        variant="accent"
        icon="play-arrow"
        label={t('player.resume')}
        disabled={ending.isPending}
        onPress={openResumableSession}
      />
      <Button
        variant="secondary"
        label={t('player.endSession')}
        loading={ending.isPending}
        onPress={() => ending.run()}
      />
    </HeroCard>
  );
}
