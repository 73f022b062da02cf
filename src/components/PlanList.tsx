import { View } from 'react-native';

import { getExercise } from '@/content/exercises';
import type { Plan } from '@/domain/plan';
import { useTranslation } from '@/i18n';

import { ExercisePoster } from './ExercisePoster';
import { Row } from './Row';
import { getSecondsLabel } from './secondsLabel';

export interface PlanListProps {
  plan: Plan;
  onSelectExercise: (exerciseId: string) => void;
}

/** A session's exercises in order, with the seconds that the Player will count. */
export function PlanList({ plan, onSelectExercise }: PlanListProps) {
  const { t } = useTranslation();
  return (
    <View testID="plan-list">
      {plan.map(({ exerciseId, sideCount, sideSeconds }, index) => (
        <Row
          // An exercise can appear more than once in a plan.
          key={index}
          leading={<ExercisePoster exerciseId={exerciseId} />}
          title={t(getExercise(exerciseId).titleKey)}
          subtitle={getSecondsLabel(sideSeconds, sideCount === 2, t)}
          chevron
          onPress={() => onSelectExercise(exerciseId)}
        />
      ))}
    </View>
  );
}
