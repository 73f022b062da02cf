import { getSecondsLabel } from '@/components/secondsLabel';
import type { ExerciseId } from '@/content/exercises';
import type { Exercise } from '@/domain/exercise';
import type { Translate } from '@/i18n';

import type { SearchText } from './search';

export function getDefaultSecondsLabel(
  { bilateral, defaultSeconds }: Exercise,
  t: Translate,
): string {
  return getSecondsLabel(defaultSeconds, bilateral, t);
}

export function getSearchText(exercise: Exercise<ExerciseId>, t: Translate): SearchText {
  const { titleKey, category, position, level, instructionKey, whyNoteKey } = exercise;
  return {
    title: t(titleKey),
    description: [
      t(`categories.${category}.title`),
      t(`catalog.position.${position}`),
      t(`common.level${level}`),
      t(instructionKey),
      t(whyNoteKey),
    ].join(' '),
  };
}
