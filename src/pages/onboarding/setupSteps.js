import * as v from 'valibot';

import {
  AmountSchema,
  NicotineTypeSchema,
  PriceSchema,
} from '../common/profileForm/profileFormSchemas';
import { createScheduleSchema, MethodSchema } from '../common/profileForm/scheduleForm';
import { AmountStep } from './steps/AmountStep';
import { MethodStep } from './steps/MethodStep';
import { NicotineTypeStep } from './steps/NicotineTypeStep';
import { PriceStep } from './steps/PriceStep';
import { ScheduleStep } from './steps/ScheduleStep';

export const SETUP_STEPS = [
  { component: NicotineTypeStep, getSchema: () => NicotineTypeSchema },
  { component: AmountStep, getSchema: () => AmountSchema },
  { component: PriceStep, getSchema: () => PriceSchema },
  { component: MethodStep, getSchema: () => MethodSchema },
  { component: ScheduleStep, getSchema: createScheduleSchema },
];

/**
 * Returns the schema of the steps up to and including `stepIndex`. At the last step, its output is
 * the argument of `createProfile`.
 */
export function createSetupSchema({ stepIndex, clock }) {
  return v.intersect(SETUP_STEPS.slice(0, stepIndex + 1).map(step => step.getSchema(clock)));
}
