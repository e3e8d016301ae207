import fc from 'fast-check';

import { buildTaperRecords, DEVICE_USAGE, LIQUID_USAGE } from '../../../../test/factories/taper';
import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import { addDays } from '../../utils/calendar';
import { applyTaperPlanEdit, getStepSizeRange } from '../taperEdits';
import { areRecordsConsistent } from './recordConsistency';
import { DEFAULT_RECORDS } from './recordTypes';

const TODAY = '2027-01-08';

const PARAMETERS_ARBITRARY = fc.record({
  usage: fc.constantFrom({ nicotineType: 'pouch' }, DEVICE_USAGE, LIQUID_USAGE),
  baselineDaily: fc.integer({ min: 1, max: 5000 }).map(hundredths => hundredths / 100),
  durationDays: fc.integer({ min: 8, max: 180 }),
  stepDays: fc.integer({ min: 1, max: 7 }),
  elapsedDays: fc.nat(7),
});

test.each(['hold', 'endDate', 'stepSize'])('accepts any taper after an edit of kind "%s"', kind => {
  fc.assert(
    fc.property(PARAMETERS_ARBITRARY, ({ usage, baselineDaily, ...schedule }) => {
      const records = buildTaperRecords({ ...schedule, usage: { ...usage, baselineDaily } });
      const [plan] = records.taperPlans;
      const stepSize = getStepSizeRange(plan, TODAY).minimum;
      const edit = { kind, endDate: addDays(TODAY, 30), stepSize };
      fc.pre(stepSize <= getStepSizeRange(plan, TODAY).maximum);

      const taperPlans = [applyTaperPlanEdit(plan, edit, TODAY)];

      expect(areRecordsConsistent({ ...DEFAULT_RECORDS, ...records, taperPlans })).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
