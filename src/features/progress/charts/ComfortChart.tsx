import type { ChartData } from '@/domain/chartWindow';
import { DIARY_LIMITS } from '@/domain/diary';
import { useTranslation, type Translator } from '@/i18n';

import { ChartCard } from './ChartCard';
import { ChartFrame } from './ChartFrame';
import { ScaleLines } from './ScaleLines';
import { SeriesLegend } from './SeriesLegend';
import { SERIES_NAMES, type SeriesName } from './seriesStyles';
import { useBucketSelection } from './useBucketSelection';

function formatMean(mean: number | null | undefined, { format }: Translator): string {
  return typeof mean === 'number' ? format.decimal(mean) : '–';
}

function summarizeSeries(name: SeriesName, data: ChartData, translator: Translator): string {
  const values = data.buckets.flatMap((bucket) => bucket[name] ?? []);
  return translator.t('progress.scaleSummary', {
    name: translator.t(`diary.${name}`),
    average: formatMean(data.means[name], translator),
    first: formatMean(values.at(0), translator),
    latest: formatMean(values.at(-1), translator),
  });
}

export function ComfortChart({ data }: { data: ChartData }) {
  const translator = useTranslation();
  const { t, format } = translator;
  const selection = useBucketSelection(data, ({ comfort }) => comfort !== null);
  const seriesNames = SERIES_NAMES.filter((name) => data.means[name] !== null);
  const isEmpty = seriesNames.length === 0;
  const legendItems = seriesNames.map((name) => ({
    name,
    label: t(`progress.${name}Value`, { value: formatMean(selection.bucket[name], translator) }),
  }));
  const summary = seriesNames.map((name) => summarizeSeries(name, data, translator)).join(' ');
  const valueText =
    selection.bucket.comfort === null
      ? t('progress.noEntry')
      : format.labels(...legendItems.map(({ label }) => label));
  const average = t('progress.average', { value: formatMean(data.means.comfort, translator) });

  return (
    <ChartCard
      testID="comfort-chart"
      title={t('progress.comfort')}
      badge={isEmpty ? undefined : average}
      caption={isEmpty ? t('progress.noEntries') : selection.dateLabel}
      readout={<SeriesLegend items={legendItems} />}
    >
      <ChartFrame
        data={data}
        maxValue={DIARY_LIMITS.scale.max}
        MarksComponent={ScaleLines}
        selection={selection}
        summary={isEmpty ? t('progress.noEntries') : summary}
        valueText={valueText}
      />
    </ChartCard>
  );
}
