import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { InnerScreen } from '@/components/InnerScreen';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { findProgram } from '@/content/programs';
import { getLatestPlayableDay } from '@/domain/enrollment';
import { useTranslation } from '@/i18n';
import { goBack, goToToday } from '@/state/navigation';
import { useToday } from '@/state/time';

import { ActivateButton, RestartButton } from './ActivateButton';
import { DayAction } from './DayAction';
import { DayRow } from './DayRow';
import { FreeLimitNotice } from './FreeLimitNotice';
import { MainProgramHero } from './MainProgramHero';
import { useEnrollment, type ProgramProps } from './programHooks';
import { SessionPreview } from './SessionPreview';

export function ProgramScreen() {
  const program = findProgram(useLocalSearchParams<{ programId: string }>().programId);
  if (!program) return <NotFoundScreen onGoToToday={goToToday} />;
  if (program.kind === 'focus') return <SessionPreview program={program} dayIndex={1} />;
  return <MainProgramDetail program={program} />;
}

function MainProgramDetail({ program }: ProgramProps) {
  const { t } = useTranslation();
  const enrollment = useEnrollment(program);
  const today = useToday();
  const isActive = enrollment?.status === 'active';
  return (
    <InnerScreen
      title={t('programsTab.program')}
      onBack={goBack}
      footer={
        isActive ? (
          <DayAction program={program} dayIndex={getLatestPlayableDay(enrollment, today)} />
        ) : (
          <ActivateButton program={program} />
        )
      }
    >
      <MainProgramHero program={program} />
      <FreeLimitNotice program={program} />
      <SectionTitle title={t('common.sessionCount', { count: program.dayCount })} />
      <View>
        {program.days.map(({ dayIndex }) => (
          <DayRow key={dayIndex} program={program} dayIndex={dayIndex} />
        ))}
      </View>
      <RestartButton program={program} />
    </InnerScreen>
  );
}
