import * as v from 'valibot';

import { getDurationRange, getEndDateRange } from '../../../shared/domain/taper';
import { addDays, countDaysBetween } from '../../../shared/utils/calendar';

export const DEFAULT_TAPER_SCHEDULE = { durationDays: 28, stepDays: 3 };

export function createNewPlanValues({ startDate, durationDays, stepDays }) {
  return { taperEndDate: addDays(startDate, durationDays), stepDays };
}

export function describeEndDateRange(stepDays) {
  const { minimumDays, maximumDays } = getDurationRange(stepDays);
  return `Choose a day ${minimumDays} to ${maximumDays} days ahead.`;
}

/** Takes the argument of `getEndDateRange`. */
export function createEndDateSchema({ startDate, stepDays }) {
  const { minimumDate, maximumDate } = getEndDateRange({ startDate, stepDays });
  return v.pipe(
    v.string(),
    v.check(date => date >= minimumDate && date <= maximumDate, describeEndDateRange(stepDays)),
  );
}

/** Outputs `{ taper: { endDate, stepDays } }`. */
export function createNewPlanSchema(startDate) {
  const getMaxStepDays = ({ taperEndDate }) => countDaysBetween(startDate, taperEndDate) - 1;
  return v.pipe(
    v.object({ taperEndDate: createEndDateSchema({ startDate }), stepDays: v.number() }),
    v.forward(
      v.check(
        values => values.stepDays <= getMaxStepDays(values),
        ({ input }) => `Choose 1 to ${getMaxStepDays(input)} days per step, or a later end date.`,
      ),
      ['stepDays'],
    ),
    v.transform(({ taperEndDate, stepDays }) => ({ taper: { endDate: taperEndDate, stepDays } })),
  );
}
