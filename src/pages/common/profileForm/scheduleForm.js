import * as v from 'valibot';

import { isTaperAvailable } from '../../../shared/domain/profile/quitMethods';
import { toLocalDate } from '../../../shared/utils/calendar';
import {
  createNewPlanSchema,
  createNewPlanValues,
  DEFAULT_TAPER_SCHEDULE,
} from '../taper/taperPlanForm';
import { createQuitDateSchema } from './profileFormSchemas';
import { createBlankFormValues } from './profileFormValues';

export function createScheduleFormValues({ currency, now }) {
  return {
    ...createBlankFormValues({ currency, now }),
    preferredMethod: 'cold',
    ...createNewPlanValues({ startDate: toLocalDate(now), ...DEFAULT_TAPER_SCHEDULE }),
  };
}

/** Returns `preferredMethod` unless `nicotineType` has since changed to one without a taper. */
export function getQuitMethod({ nicotineType, preferredMethod }) {
  return isTaperAvailable(nicotineType) ? preferredMethod : 'cold';
}

/** Outputs `{ method }`. */
export const MethodSchema = v.pipe(
  v.unknown(),
  v.transform(values => ({ method: getQuitMethod(values) })),
);

/** Outputs `{ taper }` or `{ quitAt }`, depending on the method. */
export function createScheduleSchema(clock) {
  return v.lazy(values =>
    getQuitMethod(values) === 'taper'
      ? createNewPlanSchema(toLocalDate(clock.getTimestamp()))
      : createQuitDateSchema(clock),
  );
}
