import * as v from 'valibot';

import { getDurationRange } from '../../../shared/domain/taper';
import { getStepSizeRange, roundStepSize } from '../../../shared/domain/taperEdits';
import { createNumberInputSchema } from '../../../shared/format/inputSchemas';
import { createEndDateSchema } from '../../common/taper/taperPlanForm';

export function createPlanEditValues(plan, kind, { formatInputNumber }) {
  return { kind, endDate: plan.endDate, stepSize: formatInputNumber(roundStepSize(plan)) };
}

export function describeStepSizeRange(plan, today, { formatInputNumber }) {
  const { minimum, maximum } = getStepSizeRange(plan, today);
  const { minimumDays, maximumDays } = getDurationRange(plan.stepDays);
  return `Enter ${formatInputNumber(minimum)} to ${formatInputNumber(maximum)}, which keeps Day\u00A00 between ${minimumDays} and ${maximumDays} days ahead.`;
}

function createStepSizeSchema(plan, today, formatters) {
  const { minimum, maximum } = getStepSizeRange(plan, today);
  const message = describeStepSizeRange(plan, today, formatters);
  return v.pipe(
    createNumberInputSchema({ emptyMessage: message, minimum: 0, maximum: Infinity }),
    v.check(stepSize => stepSize >= minimum && stepSize <= maximum, message),
  );
}

/** Outputs the `edit` of `applyTaperPlanEdit`. */
export function createPlanEditSchema(plan, today, formatters) {
  return v.variant('kind', [
    v.object({
      kind: v.literal('endDate'),
      endDate: createEndDateSchema({ startDate: today, stepDays: plan.stepDays }),
    }),
    v.object({
      kind: v.literal('stepSize'),
      stepSize: createStepSizeSchema(plan, today, formatters),
    }),
    v.object({ kind: v.literal('hold') }),
  ]);
}
