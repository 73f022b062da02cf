import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { estimateMinutes, getPlannedSeconds } from '@/domain/plan';
import { useTranslation } from '@/i18n';
import { usePlan } from '@/state/plans';
import { useSettings } from '@/state/settings';
import { createStyles } from '@/theme';

import { quickDraftSchema } from './draftSchema';
import type { WorkoutForm } from './useWorkoutForm';

const UNSCALED_PERCENT = 100;
const UNKNOWN_DURATION = '–';

/** The duration that the draft would run for, which is unknown while a number is invalid. */
export function WorkoutTotal({ control }: Pick<WorkoutForm, 'control'>) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const timingPercent = useSettings((settings) => settings.timingPercent);
  const { data: workout } = quickDraftSchema.safeParse(useWatch({ control }));
  const plan = usePlan(workout?.items ?? []);
  const duration = workout ? format.duration(getPlannedSeconds(plan)) : UNKNOWN_DURATION;

  return (
    <View accessible>
      <View style={styles.line}>
        <Text variant="bodyStrong" tabular testID="editor-total">
          {t('builder.total', { duration })}
        </Text>
        {workout && (
          <Text variant="caption" tone="quiet">
            {t('builder.estimate', { minutes: estimateMinutes(plan) })}
          </Text>
        )}
      </View>
      {timingPercent !== UNSCALED_PERCENT && (
        <Text variant="caption" tone="quiet">
          {t('builder.scaleNote', { percent: format.percent(timingPercent) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
