import * as v from 'valibot';

import { addDays, toLocalDate } from '../../shared/domain/calendar';
import { isTaperAvailable, MAX_TAPER_DAYS, MIN_TAPER_DAYS } from '../../shared/domain/quitMethods';
import {
  createFutureQuitSchema,
  createQuitDateSchema,
} from '../common/profileForm/profileFormSchemas';
import { createBlankFormValues } from '../common/profileForm/profileFormValues';

const DEFAULT_TAPER_DAYS = 28;

export function createSetupValues({ currency, now }) {
  return {
    ...createBlankFormValues({ currency, now }),
    preferredMethod: 'cold',
    taperEndDate: addDays(toLocalDate(now), DEFAULT_TAPER_DAYS),
  };
}

/** Returns `preferredMethod` unless `nicotineType` has since changed to one without a taper. */
export function getQuitMethod({ nicotineType, preferredMethod }) {
  return isTaperAvailable(nicotineType) ? preferredMethod : 'cold';
}

export function getTaperEndDateRange(today) {
  return {
    minimumDate: addDays(today, MIN_TAPER_DAYS),
    maximumDate: addDays(today, MAX_TAPER_DAYS),
  };
}

/** Outputs `{ method }`. */
export const MethodSchema = v.pipe(
  v.unknown(),
  v.transform(values => ({ method: getQuitMethod(values) })),
);

function createTaperSchema(today) {
  return createFutureQuitSchema({
    name: 'taperEndDate',
    ...getTaperEndDateRange(today),
    message: `Choose a day ${MIN_TAPER_DAYS} to ${MAX_TAPER_DAYS} days ahead.`,
  });
}

/** Outputs `{ quitAt }`. */
export function createScheduleSchema(clock) {
  return v.lazy(values =>
    getQuitMethod(values) === 'taper'
      ? createTaperSchema(toLocalDate(clock.getTimestamp()))
      : createQuitDateSchema(clock),
  );
}
