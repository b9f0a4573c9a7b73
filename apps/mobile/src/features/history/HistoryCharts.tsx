import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart, ContributionGraph, type CartesianChartTheme } from 'react-native-chart-kit/v2';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAppTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatIsoDate, toTaipeiMoment } from '../../time/time';
import type { HistorySummary } from './record';
import { countTripsByDate, sumDistanceByBucket, type Period } from './statistics';

const DISTANCE_CHART_HEIGHT = 140;
const CALENDAR_CELL_SIZE = 14;
const CALENDAR_GUTTER = 3;
const CALENDAR_LABEL_WIDTH = 32;
const MAX_CALENDAR_WEEK_COUNT = 53;
// Alpha suffixes of the primary colour, from the fewest trips in a day to the most.
const CALENDAR_ALPHAS = ['55', '99', 'FF'];

function useChartTheme(): CartesianChartTheme {
  const { colors } = useAppTheme();
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.outlineVariant,
    axis: colors.outlineVariant,
    text: colors.onSurface,
    mutedText: colors.onSurfaceVariant,
    series: [colors.primary],
  };
}

/** The charts need their width in points, which is known only after layout. */
function ChartCard({
  title,
  renderChart,
}: {
  title: string;
  renderChart: (width: number) => ReactElement;
}): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && renderChart(width)}
      </View>
    </Card>
  );
}

function formatBucket(t: TFunction, period: Period, startMs: number): string {
  const formats = { week: 'M/D', month: 'D', year: t('history.monthFormat'), all: 'YYYY' };
  return toTaipeiMoment(startMs).format(formats[period]);
}

interface Props {
  summaries: HistorySummary[];
  nowMs: number;
}

export function DistanceChart({
  summaries,
  period,
  nowMs,
}: Props & { period: Period }): ReactElement {
  const { t } = useTranslation();
  const theme = useChartTheme();
  const data = sumDistanceByBucket(summaries, period, nowMs).map(({ startMs, distanceM }) => ({
    label: formatBucket(t, period, startMs),
    kilometres: Math.round(distanceM / 100) / 10,
  }));
  const values = data
    .filter((bar) => bar.kilometres > 0)
    .map((bar) => `${bar.label}: ${bar.kilometres}`);
  return (
    <ChartCard
      title={t('history.distanceChart')}
      renderChart={(width) => (
        <BarChart
          data={data}
          xKey="label"
          yKey="kilometres"
          width={width}
          height={DISTANCE_CHART_HEIGHT}
          theme={theme}
          barRadius={2}
          yTickCount={3}
          accessibilityLabel={[t('history.distanceChart'), ...values].join('\n')}
        />
      )}
    />
  );
}

/** One square per day, for as many recent weeks as fit. */
export function TravelCalendar({ summaries, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const theme = useChartTheme();
  const renderChart = (width: number): ReactElement => {
    const columnWidth = CALENDAR_CELL_SIZE + CALENDAR_GUTTER;
    const weekCount = Math.min(
      Math.floor((width - CALENDAR_LABEL_WIDTH) / columnWidth),
      MAX_CALENDAR_WEEK_COUNT,
    );
    const today = toTaipeiMoment(nowMs);
    const dayCount = (weekCount - 1) * 7 + today.isoWeekday();
    const startMs = today
      .clone()
      .startOf('day')
      .subtract(dayCount - 1, 'days')
      .valueOf();
    const counts = countTripsByDate(
      summaries.filter((item) => Date.parse(item.startedAt) >= startMs),
    );
    return (
      <ContributionGraph
        values={[...counts].map(([date, count]) => ({ date, count }))}
        endDate={formatIsoDate(nowMs)}
        numDays={dayCount}
        width={width}
        height={columnWidth * 7 + 34}
        cellSize={CALENDAR_CELL_SIZE}
        gutterSize={CALENDAR_GUTTER}
        weekStartsOn={1}
        getWeekdayLabel={(dayIndex) => t('history.weekdayInitials').charAt(dayIndex)}
        getMonthLabel={(monthIndex) =>
          today.clone().month(monthIndex).format(t('history.monthFormat'))
        }
        theme={theme}
        colors={CALENDAR_ALPHAS.map((alpha) => colors.primary + alpha)}
        emptyColor={colors.surfaceVariant}
        accessibilityLabel={t('history.calendarLabel', { weekCount, dayCount: counts.size })}
      />
    );
  };
  return <ChartCard title={t('history.calendar')} renderChart={renderChart} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  chart: { minHeight: DISTANCE_CHART_HEIGHT, marginTop: SPACING.xs },
});
