import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { IconTile } from '@/components/IconTile';
import { ProgramDayBar } from '@/components/ProgramDayBar';
import { StatTile } from '@/components/StatTile';
import { getProgram } from '@/content/programs';
import { countDaysDone, type Enrollment } from '@/domain/enrollment';
import { countDoneSteps, type SessionLog } from '@/domain/sessionLog';
import { useTranslation, type Translator } from '@/i18n';
import { getSessionTitle } from '@/state/session/labels';
import { useStreaks } from '@/state/useStreaks';
import { createStyles, useIsShort } from '@/theme';

interface SessionResultProps {
  log: SessionLog;
  enrollment: Enrollment | undefined;
}

function getHeroTexts({ log, enrollment }: SessionResultProps, translator: Translator) {
  const { t, format } = translator;
  if (!log.completed) return { title: t('feedback.sessionSaved'), detail: t('feedback.tooShort') };
  if (log.source !== 'program' || !enrollment || log.dayIndex !== countDaysDone(enrollment)) {
    return { title: t('feedback.sessionDone'), detail: getSessionTitle(log, translator) };
  }
  const program = getProgram(enrollment.programId);
  const count = program.dayCount - log.dayIndex;
  return {
    title: t('feedback.dayDone', { day: log.dayIndex }),
    detail: format.labels(
      t(program.titleKey),
      count === 0 ? t('today.programComplete') : t('feedback.daysToGo', { count }),
    ),
  };
}

export function SessionResult({ log, enrollment }: SessionResultProps) {
  const styles = useStyles();
  const translator = useTranslation();
  const { t, format } = translator;
  const { current: streak } = useStreaks();
  const isShort = useIsShort();
  const { title, detail } = getHeroTexts({ log, enrollment }, translator);
  const doneCount = countDoneSteps(log);
  return (
    <>
      <Card variant="hero" style={[styles.hero, !isShort && styles.tallHero]}>
        {!isShort && <IconTile icon={log.completed ? 'check' : 'timelapse'} variant="accent" />}
        <View>
          <FittedText variant="title" tone="accent" heading={1}>
            {title}
          </FittedText>
          <FittedText variant="bodySmall" tone="quiet">
            {detail}
          </FittedText>
        </View>
        {log.source === 'program' && enrollment && (
          <ProgramDayBar
            dayCount={getProgram(enrollment.programId).dayCount}
            doneCount={countDaysDone(enrollment)}
          />
        )}
      </Card>
      <View style={styles.stats}>
        <StatTile value={format.duration(log.secondsDone)} label={t('feedback.time')} />
        <StatTile value={format.number(doneCount)} label={t('feedback.exercises')} />
        <StatTile value={format.number(streak)} label={t('feedback.streak')} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { gap: spacing.md },
  tallHero: { paddingVertical: spacing.xl },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
