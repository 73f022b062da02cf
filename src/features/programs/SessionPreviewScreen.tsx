import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { findProgram } from '@/content/programs';
import { goToToday } from '@/state/navigation';

import { SessionPreview } from './SessionPreview';

export function SessionPreviewScreen() {
  const parameters = useLocalSearchParams<{ programId: string; dayIndex: string }>();
  const program = findProgram(parameters.programId);
  const day = program?.days.find(({ dayIndex }) => String(dayIndex) === parameters.dayIndex);
  if (!program || !day) return <NotFoundScreen onGoToToday={goToToday} />;
  return <SessionPreview program={program} dayIndex={day.dayIndex} />;
}
