import { CravingCountCard } from './cards/CravingCountCard';
import { IntensityCard } from './cards/IntensityCard';
import { TimeOfDayCard } from './cards/TimeOfDayCard';
import { TopTriggersCard } from './cards/TopTriggersCard';

/** The charts of `trend`. `timeCard` is the component that shows when its `events` occurred. */
export function TrendCards({ trend, timeCard: TimeCard = TimeOfDayCard }) {
  return (
    <>
      <CravingCountCard trend={trend} />
      {trend.events.length > 0 && (
        <>
          <TimeCard events={trend.events} />
          <TopTriggersCard trend={trend} />
          <IntensityCard trend={trend} />
        </>
      )}
    </>
  );
}
