import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionDivider } from '@/components/SectionDivider';
import { SectionTitle } from '@/components/SectionTitle';
import { TabScreen } from '@/components/TabScreen';
import { EXERCISES } from '@/content/exercises';
import { FOCUS_PROGRAMS, PROGRAMS } from '@/content/programs';
import { CATEGORIES } from '@/domain/exercise';
import { useTranslation } from '@/i18n';

import { MainPrograms } from './MainPrograms';
import { MyRoutines } from './MyRoutines';
import { FocusProgramRow } from './ProgramRows';

function openCatalog(): void {
  router.navigate('/exercises');
}

function openSearch(): void {
  router.navigate('/exercises?focus=search');
}

export function ProgramsScreen() {
  const { t, format } = useTranslation();
  return (
    <TabScreen
      title={t('common.programs')}
      overline={format.labels(
        t('programsTab.programCount', { count: PROGRAMS.length }),
        t('common.exerciseCount', { count: EXERCISES.length }),
      )}
      trailing={<IconButton icon="search" label={t('programsTab.search')} onPress={openSearch} />}
    >
      <MainPrograms />
      <SectionDivider />
      <MyRoutines />
      {CATEGORIES.map((category) => (
        <Fragment key={category}>
          <SectionDivider />
          <SectionTitle title={t(`categories.${category}.title`)} />
          <View>
            {FOCUS_PROGRAMS.filter((program) => program.category === category).map((program) => (
              <FocusProgramRow key={program.id} program={program} />
            ))}
          </View>
        </Fragment>
      ))}
      <SectionDivider />
      <Row
        variant="card"
        icon="search"
        title={t('programsTab.catalog')}
        subtitle={t('programsTab.catalogHint')}
        chevron
        onPress={openCatalog}
      />
    </TabScreen>
  );
}
