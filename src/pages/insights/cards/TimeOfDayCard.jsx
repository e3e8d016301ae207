import { HourAxis } from '../../../shared/components/charts/HourAxis';
import {
  countEventsByHour,
  findDailyPeak,
  MIN_DAILY_PEAK_EVENT_COUNT,
} from '../../../shared/domain/insights/timeOfDay';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { BarChart } from '../charts/BarChart';
import { ChartFigure } from '../charts/ChartFigure';
import { FindingCard } from './FindingCard';

function describePeak(peak, eventCount, formatters) {
  const { formatCount, formatNumber } = formatters;
  if (peak === null) {
    return {
      title: 'No peak hours yet',
      detail: `Log ${MIN_DAILY_PEAK_EVENT_COUNT} cravings to see them. Mild\u00A0ones\u00A0count.`,
    };
  }
  return {
    title: `Cravings peak at ${formatHourRange(peak, formatters)}`,
    detail: `${formatNumber(peak.count)} of ${formatCount(eventCount, 'craving')} came at that time`,
  };
}

export function TimeOfDayCard({ events }) {
  const formatters = useFormatters();
  const counts = countEventsByHour(events);
  const peak = findDailyPeak(counts);
  const bars = counts.map((value, hour) => ({ value, isHighlighted: peak?.hours.includes(hour) }));
  const countTexts = counts.flatMap((count, hour) =>
    count === 0 ? [] : [`${formatters.formatHour(hour)}: ${count}`],
  );

  return (
    <FindingCard {...describePeak(peak, events.length, formatters)}>
      <ChartFigure label={`Cravings by hour. ${countTexts.join('. ')}.`}>
        <BarChart bars={bars} />
        <HourAxis />
      </ChartFigure>
    </FindingCard>
  );
}
