import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { getFirstPlanStart } from '../../../shared/domain/taper';
import { useToday } from '../../../shared/hooks/clockHooks';
import { AmountSchema } from '../../common/profileForm/profileFormSchemas';
import { TaperPlanFields } from '../../common/taper/TaperPlanFields';
import { OnboardingHeading } from '../OnboardingHeading';

export function TaperStep({ form }) {
  const today = useToday();
  // This step stays mounted while the user goes back and retypes the amount.
  const { success, output } = v.safeParse(AmountSchema, useWatch({ control: form.control }));

  return (
    <>
      <OnboardingHeading title="Plot your descent" description="Step down from today to Day 0." />
      {success && <TaperPlanFields form={form} start={getFirstPlanStart(output, today)} />}
    </>
  );
}
