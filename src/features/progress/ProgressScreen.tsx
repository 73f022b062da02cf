import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { Button } from '@/components/Button';
import { DatedList } from '@/components/DatedList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LoadErrorState } from '@/components/LoadErrorState';
import { LoadingState } from '@/components/LoadingState';
import { SectionDivider } from '@/components/SectionDivider';
import { SectionTitle } from '@/components/SectionTitle';
import { TabScreen, type TabScreenProps } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { createChartWindow, type ChartRange } from '@/domain/chartWindow';
import type { SessionLog } from '@/domain/sessionLog';
import { useTranslation } from '@/i18n';
import { useToday } from '@/state/time';
import { usePagedQuery, type PageQuery } from '@/state/usePagedQuery';
import { useStoredQuery } from '@/state/useStoredQuery';
import type { Db } from '@/storage/database';
import { useIsNarrow } from '@/theme';

import { ComfortChart } from './charts/ComfortChart';
import { RangeSwitch } from './charts/RangeSwitch';
import { SessionsChart } from './charts/SessionsChart';
import { HistoryRow } from './history/HistoryRow';
import { TotalsCard } from './TotalsCard';

/** The charts fill the first screen, so few rows are needed for the first paint. */
const INITIAL_ROW_COUNT = 3;

const selectHistoryTotals = (db: Db) => db.history.selectTotals();
const selectHistoryPage: PageQuery<SessionLog> = (db, request) => db.history.selectPage(request);

export function ProgressScreen() {
  const { t, format } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState<ChartRange>('week');
  const totals = useStoredQuery(selectHistoryTotals);
  const history = usePagedQuery(selectHistoryPage);
  const chart = useStoredQuery(
    useCallback((db: Db) => db.charts.selectData(createChartWindow(range, today)), [range, today]),
  );

  if (totals.status === 'error' || chart.status === 'error') {
    return (
      <ProgressFrame>
        <LoadErrorState
          onRetry={() => [totals, history, chart].forEach((query) => query.retry())}
        />
      </ProgressFrame>
    );
  }
  if (totals.status !== 'ready' || chart.status !== 'ready') {
    return (
      <ProgressFrame>
        <LoadingState />
      </ProgressFrame>
    );
  }
  if (totals.data === null) {
    return (
      <ProgressFrame>
        <EmptyState
          icon="insights"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyBody')}
          action={{ label: t('common.goToToday'), onPress: () => router.navigate('/') }}
        />
      </ProgressFrame>
    );
  }
  return (
    <ProgressFrame
      overline={t('progress.since', { date: format.date(totals.data.firstDate, 'dayMonthYear') })}
      renderList={(listProps) => (
        <DatedList
          {...listProps}
          testID="progress-list"
          query={history}
          today={today}
          initialNumToRender={INITIAL_ROW_COUNT}
          ItemComponent={HistoryRow}
          emptyState={<Text tone="quiet">{t('progress.historyEmpty')}</Text>}
        />
      )}
    >
      <TotalsCard totals={totals.data} />
      <RangeSwitch value={range} onChange={setRange} />
      <SessionsChart data={chart.data} />
      <ComfortChart data={chart.data} />
      <SectionDivider />
      <SectionTitle title={t('progress.history')} />
    </ProgressFrame>
  );
}

function ProgressFrame(screenProps: Omit<TabScreenProps, 'title'>) {
  const { t, format } = useTranslation();
  const today = useToday();
  return (
    <TabScreen
      title={t('common.progress')}
      overline={format.date(today, 'weekdayDayMonth')}
      trailing={<DiaryButton />}
      {...screenProps}
    />
  );
}

/** A narrow window shows the icon alone, to keep the button on the title's line. */
function DiaryButton() {
  const { t } = useTranslation();
  const props = {
    icon: 'edit-note',
    label: t('common.diary'),
    onPress: () => router.navigate('/diary'),
  } as const;
  return useIsNarrow() ? (
    <IconButton {...props} />
  ) : (
    <Button variant="secondary" compact {...props} />
  );
}
