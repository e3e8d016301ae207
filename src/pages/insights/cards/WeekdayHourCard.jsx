import {
  countEventsByWeekdayAndHour,
  findPeakPeriod,
  findWeekdayPeak,
} from '../../../shared/domain/insights/timeOfDay';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { addDays } from '../../../shared/utils/calendar';
import { ChartFigure } from '../charts/ChartFigure';
import { Heatmap } from '../charts/Heatmap';
import { FindingCard } from './FindingCard';

const REFERENCE_MONDAY = '2024-01-01';

function describePeak(peak, { formatCount }) {
  if (peak === null) {
    return {
      title: 'No weekly pattern yet',
      detail: 'This map fills in as you log cravings.',
    };
  }
  if (!peak.isDominant) {
    return { title: 'No weekday stands out', detail: 'The peaks are similar all week' };
  }
  return {
    title: `${peak.text} are\u00A0busiest`,
    detail: `${formatCount(peak.count, 'craving')} came in those hours`,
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
    <FindingCard {...describePeak(findWeekdayPeak(peaks), formatters)}>
      <ChartFigure label={`Busiest hours by weekday. ${peakTexts.join('. ')}.`}>
        <Heatmap rows={rows} />
      </ChartFigure>
    </FindingCard>
  );
}
