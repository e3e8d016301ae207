import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useFormatters } from '../../../shared/hooks/useFormatters';
import { DAYS_PER_YEAR } from '../../../shared/utils/calendar';
import { AmountFields } from '../../common/profileForm/AmountFields';
import { PreviewCard } from '../../common/profileForm/PreviewCard';
import { AmountSchema } from '../../common/profileForm/profileFormSchemas';
import { OnboardingHeading } from '../OnboardingHeading';

function YearlyAmountCard({ control }) {
  const { formatAmount } = useFormatters();
  const { success, output } = v.safeParse(AmountSchema, useWatch({ control }));

  if (!success) {
    return (
      <PreviewCard
        icon={CalendarRange}
        color="primary"
        label="Enter an amount to see a year’s total."
      />
    );
  }
  return (
    <PreviewCard
      icon={CalendarRange}
      color="primary"
      label="Each year, you leave behind"
      value={formatAmount(Math.round(output.baselineDaily * DAYS_PER_YEAR), output.unit)}
    />
  );
}

export function AmountStep({ form }) {
  return (
    <>
      <OnboardingHeading title="Your usual amount" description="A rough average is all it takes." />
      <AmountFields form={form} />
      <YearlyAmountCard control={form.control} />
    </>
  );
}
