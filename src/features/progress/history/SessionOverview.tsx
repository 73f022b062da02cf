import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { countDoneSteps, type SessionLog } from '@/domain/sessionLog';
import { useTranslation } from '@/i18n';
import { getSessionTitle } from '@/state/session/labels';
import { createStyles } from '@/theme';

import { getStartTimeLabel } from './sessionLabels';

export function SessionOverview({ log }: { log: SessionLog }) {
  const styles = useStyles();
  const translator = useTranslation();
  const { t, format } = translator;
  const doneCount = countDoneSteps(log);
  return (
    <>
      <Card variant="hero" style={styles.hero}>
        <View>
          <Text variant="bodySmall" tone="quiet">
            {format.labels(
              format.date(log.localDate, 'dayMonthYear'),
              getStartTimeLabel(log, translator),
            )}
          </Text>
          <FittedText variant="headline" tone="accent" heading>
            {getSessionTitle(log, translator)}
          </FittedText>
        </View>
        <View style={styles.row}>
          {log.completed ? (
            <Badge variant="accent" icon="check" label={t('progress.completed')} />
          ) : (
            <Badge icon="timelapse" label={t('progress.partial')} />
          )}
          {log.feedback && <Badge label={t(`common.rating.${log.feedback}`)} />}
        </View>
        {!log.completed && (
          <Text variant="bodySmall" tone="quiet">
            {t('progress.partialHint')}
          </Text>
        )}
      </Card>
      <View style={styles.row}>
        <StatTile value={format.duration(log.secondsDone)} label={t('feedback.time')} />
        <StatTile value={format.duration(log.secondsPlanned)} label={t('progress.planned')} />
        <StatTile
          value={format.ratio(doneCount, log.steps.length)}
          label={t('feedback.exercises')}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
