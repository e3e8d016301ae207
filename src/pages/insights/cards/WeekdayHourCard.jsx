import { rankIndexes, sumBy } from '../../../shared/domain/arrays';
import { addDays, DAYS_PER_WEEK } from '../../../shared/domain/calendar';
import { countEventsByWeekdayAndHour, findPeakPeriod } from '../../../shared/domain/timeOfDay';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { ChartFigure } from '../charts/ChartFigure';
import { Heatmap } from '../charts/Heatmap';
import { FindingCard } from './FindingCard';

const REFERENCE_MONDAY = '2024-01-01';
const MIN_PEAK_COUNT = 4;
const MIN_RATIO_TO_MEAN = 1.3;

/** `peaks` has `{ count, text }` for each weekday with an event. */
function describePeaks(peaks, { formatCount }) {
  const [topIndex] = rankIndexes(peaks.map(peak => peak.count));
  const { count, text } = peaks[topIndex];
  const meanCount = sumBy(peaks, peak => peak.count) / DAYS_PER_WEEK;

  if (count < MIN_PEAK_COUNT) {
    return {
      title: 'No weekly pattern yet',
      detail: 'Keep logging cravings and this map fills in.',
    };
  }
  if (count < MIN_RATIO_TO_MEAN * meanCount) {
    return { title: 'No weekday stands out', detail: 'The peaks are similar all week' };
  }
  return {
    title: `${text} are busiest`,
    detail: `${formatCount(count, 'craving')} came in that part of the week`,
  };
}

export function WeekdayHourCard({ events }) {
  const formatters = useFormatters();
  const { formatDate } = formatters;
  const rows = countEventsByWeekdayAndHour(events).map((hourlyCounts, weekdayIndex) => {
    const date = addDays(REFERENCE_MONDAY, weekdayIndex);
    return {
      name: formatDate(date, 'weekday'),
      label: formatDate(date, 'shortWeekday'),
      hourlyCounts,
    };
  });
  const peaks = rows.flatMap(({ name, hourlyCounts }) => {
    const peak = findPeakPeriod(hourlyCounts);
    return peak
      ? [{ count: peak.count, text: `${name}s at ${formatHourRange(peak, formatters)}` }]
      : [];
  });
  const peakTexts = peaks.map(({ text, count }) => `${text}: ${count}`);

  return (
    <FindingCard {...describePeaks(peaks, formatters)}>
      <ChartFigure label={`Busiest hours by weekday. ${peakTexts.join('. ')}.`}>
        <Heatmap rows={rows} />
      </ChartFigure>
    </FindingCard>
  );
}
