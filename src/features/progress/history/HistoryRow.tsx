import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ExercisePoster } from '@/components/ExercisePoster';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { SessionLog } from '@/domain/sessionLog';
import { useTranslation } from '@/i18n';
import { getSessionTitle } from '@/state/session/labels';
import { createStyles, useTheme } from '@/theme';

import { getTimeDoneLabel, getStartTimeLabel } from './sessionLabels';

export const HistoryRow = memo(function HistoryRow({ item: log }: { item: SessionLog }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const translator = useTranslation();
  const { t, format } = translator;
  const details = [
    getStartTimeLabel(log, translator),
    getTimeDoneLabel(log.secondsDone, translator),
  ];
  if (!log.completed) details.push(t('progress.partial'));
  const [firstStep] = log.steps;
  return (
    <Row
      testID="history-row"
      title={getSessionTitle(log, translator)}
      subtitle={format.labels(...details)}
      leading={
        firstStep && (
          <View>
            <ExercisePoster
              exerciseId={firstStep.exerciseId}
              style={!log.completed && styles.faded}
            />
            {!log.completed && (
              <View style={styles.partialMark}>
                <IconTile icon="timelapse" variant="primary" size={sizes.thumb} />
              </View>
            )}
          </View>
        )
      }
      trailing={log.feedback && <Badge variant="tint" label={t(`common.rating.${log.feedback}`)} />}
      onPress={() => router.navigate({ pathname: '/history/[logId]', params: { logId: log.id } })}
    />
  );
});

const useStyles = createStyles(({ opacity, spacing }) => ({
  faded: { opacity: opacity.disabled },
  partialMark: { position: 'absolute', bottom: -spacing.xs, end: -spacing.xs },
}));
