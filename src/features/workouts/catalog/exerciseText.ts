import type { ExerciseId } from '@/content/exercises';
import type { Exercise } from '@/domain/exercise';
import type { Translate } from '@/i18n';

import type { SearchText } from './search';

export function getDurationLabel({ bilateral, defaultSeconds }: Exercise, t: Translate): string {
  return t(bilateral ? 'common.secondsPerSide' : 'common.seconds', { seconds: defaultSeconds });
}

export function getSearchText(exercise: Exercise<ExerciseId>, t: Translate): SearchText {
  const { titleKey, category, instructionKey, whyNoteKey } = exercise;
  return {
    title: t(titleKey),
    description: [t(`categories.${category}.title`), t(instructionKey), t(whyNoteKey)].join(' '),
  };
}
