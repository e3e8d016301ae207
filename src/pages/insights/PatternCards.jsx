import { memo } from 'react';

import { Text } from '../../shared/components/Text';
import { IntensityCard } from './cards/IntensityCard';
import { TimeOfDayCard } from './cards/TimeOfDayCard';
import { TopTriggersCard } from './cards/TopTriggersCard';

/**
 * The times, triggers and intensity of the events of `trend`. `timeCard` is the component for the
 * times. Each card reads every event, so the cards render only when `trend` changes.
 */
export const PatternCards = memo(function PatternCards({
  trend,
  timeCard: TimeCard = TimeOfDayCard,
}) {
  if (trend.events.length === 0) {
    return null;
  }
  return (
    <>
      <TimeCard events={trend.events} />
      <TopTriggersCard trend={trend} />
      <IntensityCard trend={trend} />
      <Text variant="caption" color="textSecondary" align="center">
        Slips and SOS missions count as cravings.
      </Text>
    </>
  );
});
