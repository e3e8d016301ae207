import { useController } from 'react-hook-form';

import { DateField } from '../../../shared/components/DateTimeFields';
import { getStartOfDate } from '../../../shared/domain/calendar';
import { MAX_TAPER_DAYS, MIN_TAPER_DAYS } from '../../../shared/domain/quitMethods';
import { useToday } from '../../../shared/hooks/useNow';
import { OnboardingHeading } from '../OnboardingHeading';
import { getTaperEndDateRange } from '../setupForm';
import { StartingDayCard } from '../StartingDayCard';

export function TaperStep({ form }) {
  const today = useToday();
  const { field, fieldState } = useController({ control: form.control, name: 'taperEndDate' });

  return (
    <>
      <OnboardingHeading
        title="When is Day 0?"
        description="You cut down from today and stop on this date."
      />
      <DateField
        label="Taper end date"
        hint={`From ${MIN_TAPER_DAYS} to ${MAX_TAPER_DAYS} days ahead.`}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        {...getTaperEndDateRange(today)}
      />
      <StartingDayCard quitAt={getStartOfDate(field.value)} />
    </>
  );
}
