import { rankIndexes } from '../../../shared/domain/arrays';
import { addDays } from '../../../shared/domain/calendar';
import { countEventsByWeekdayAndHour, findPeakPeriod } from '../../../shared/domain/timeOfDay';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { ChartFigure } from '../charts/ChartFigure';
import { Heatmap } from '../charts/Heatmap';
import { FindingCard } from './FindingCard';

const REFERENCE_MONDAY = '2024-01-01';
const MIN_PEAK_COUNT = 4;

export function WeekdayHourCard({ events }) {
  const formatters = useFormatters();
  const { formatCount, formatDate } = formatters;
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
  const topPeak = peaks[rankIndexes(peaks.map(peak => peak.count))[0]];
  const finding =
    topPeak.count < MIN_PEAK_COUNT
      ? { title: 'No weekly pattern yet', detail: 'Keep logging cravings and this map fills in.' }
      : {
          title: `${topPeak.text} are busiest`,
          detail: `${formatCount(topPeak.count, 'craving')} came in that part of the week`,
        };
  const peakTexts = peaks.map(({ text, count }) => `${text}: ${count}`);

  return (
    <FindingCard {...finding}>
      <ChartFigure label={`Busiest hours by weekday. ${peakTexts.join('. ')}.`}>
        <Heatmap rows={rows} />
      </ChartFigure>
    </FindingCard>
  );
}
