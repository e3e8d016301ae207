import { countEventsByHour, findPeakPeriod } from '../../../shared/domain/timeOfDay';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { HourAxis } from '../../common/HourAxis';
import { BarChart } from '../charts/BarChart';
import { ChartFigure } from '../charts/ChartFigure';
import { FindingCard } from './FindingCard';

const MIN_EVENT_COUNT = 5;

function describePeak(peak, eventCount, formatters) {
  const { formatCount, formatNumber } = formatters;
  if (peak === null) {
    return {
      title: 'Too few cravings to show a peak',
      detail: `It takes ${MIN_EVENT_COUNT}. Log them as they happen, mild ones too.`,
    };
  }
  return {
    title: `Cravings peak at ${formatHourRange(peak, formatters)}`,
    detail: `${formatNumber(peak.count)} of ${formatCount(eventCount, 'craving')} came at that time of day`,
  };
}

export function TimeOfDayCard({ events }) {
  const formatters = useFormatters();
  const counts = countEventsByHour(events);
  const peak = events.length < MIN_EVENT_COUNT ? null : findPeakPeriod(counts);
  const bars = counts.map((value, hour) => ({ value, isHighlighted: peak?.hours.includes(hour) }));
  const countTexts = counts.flatMap((count, hour) =>
    count === 0 ? [] : [`${formatters.formatHour(hour)}: ${count}`],
  );

  return (
    <FindingCard {...describePeak(peak, events.length, formatters)}>
      <ChartFigure label={`Cravings by hour. ${countTexts.join('. ')}.`}>
        <BarChart bars={bars} highlightColor="amber" />
        <HourAxis />
      </ChartFigure>
    </FindingCard>
  );
}
