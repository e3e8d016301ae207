import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { getFirstPlanStart } from '../../../shared/domain/taper';
import { useToday } from '../../../shared/hooks/clockHooks';
import { TaperPlanFields } from '../taper/TaperPlanFields';
import { AmountSchema } from './profileFormSchemas';

/** The fields of a taper from the amount in `form`. Renders nothing while that amount is invalid. */
export function FirstPlanFields({ form }) {
  const today = useToday();
  const { success, output: usage } = v.safeParse(AmountSchema, useWatch({ control: form.control }));

  return success ? <TaperPlanFields form={form} start={getFirstPlanStart(usage, today)} /> : null;
}
