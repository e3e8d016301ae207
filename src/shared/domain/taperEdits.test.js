import fc from 'fast-check';

import { buildTaperRecords } from '../../../test/factories/taper';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { addDays, countDaysBetween } from '../utils/calendar';
import { DOSE_INCREMENTS } from './profile/units';
import { createTaperPlan, getDurationRange } from './taper';
import { listTaperDays } from './taperDays';
import { applyTaperPlanEdit, getStepSizeRange, roundStepSize } from './taperEdits';

const [PLAN] = buildTaperRecords().taperPlans;
const DAY_6 = '2027-01-14';

describe('applyTaperPlanEdit', () => {
  test('restarts from the current limit with a new stepSize', () => {
    const { limits } = applyTaperPlanEdit(PLAN, { kind: 'stepSize', stepSize: 2 }, DAY_6);

    expect(limits).toEqual([10, 10, 9, 9, 8, 8, 7, 7, 5, 5, 3, 3, 1, 1, 0]);
  });

  test('derives endDate from stepSize', () => {
    expect(applyTaperPlanEdit(PLAN, { kind: 'stepSize', stepSize: 2 }, DAY_6).endDate).toBe(
      '2027-01-22',
    );
  });

  test('derives stepSize from endDate', () => {
    expect(
      applyTaperPlanEdit(PLAN, { kind: 'endDate', endDate: '2027-02-11' }, DAY_6).stepSize,
    ).toBe(0.5);
  });

  test('inserts stepDays at the current limit for a hold', () => {
    const { limits } = applyTaperPlanEdit(PLAN, { kind: 'hold' }, DAY_6);

    expect(limits.slice(5, 12)).toEqual([8, 7, 7, 7, 7, 6, 6]);
  });

  test('allows a hold on the last day', () => {
    expect(applyTaperPlanEdit(PLAN, { kind: 'hold' }, '2027-01-27').endDate).toBe('2027-01-30');
  });

  test('edits from startDate when today is before it', () => {
    const { limits } = applyTaperPlanEdit(PLAN, { kind: 'stepSize', stepSize: 3 }, '2027-01-07');

    expect(limits).toEqual([10, 10, 7, 7, 4, 4, 1, 1, 0]);
  });
});

describe('getStepSizeRange', () => {
  test('returns the sizes that end in 7 to 180 days', () => {
    expect(getStepSizeRange(PLAN, DAY_6)).toEqual({ minimum: 0.1, maximum: 2.3 });
  });

  test('returns whole puffs for a high limit', () => {
    const plan = createTaperPlan({ ...PLAN, unit: 'puff', startDose: 215, stepDays: 3 });

    expect(getStepSizeRange(plan, plan.startDate)).toEqual({ minimum: 4, maximum: 107 });
  });

  test.each([0.07, 2.34])('excludes %d, which applyTaperPlanEdit rejects', stepSize => {
    expect(() => applyTaperPlanEdit(PLAN, { kind: 'stepSize', stepSize }, DAY_6)).toThrow(
      RangeError,
    );
  });
});

test.each([
  [1.428, 'pouch', 1.4],
  [0.02, 'pouch', 0.1],
  [0.286, 'ml', 0.29],
  [71.5, 'puff', 72],
  [0.44, 'puff', 0.4],
])('roundStepSize rounds %d %s to %d', (stepSize, unit, expected) => {
  expect(roundStepSize({ stepSize, unit })).toBe(expected);
});

describe('every valid plan, edited or not', () => {
  const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });

  const newPlanArbitrary = fc
    .record({
      unit: fc.constantFrom('ml', 'puff', 'pouch'),
      incrementCount: fc.integer({ min: 1, max: 1000 }),
      durationDays: fc.integer({ min: 7, max: 180 }),
      stepDays: fc.integer({ min: 1, max: 14 }),
    })
    .filter(({ durationDays, stepDays }) => stepDays < durationDays)
    .map(({ unit, incrementCount, durationDays, stepDays }) =>
      createTaperPlan({
        unit,
        stepDays,
        startDose: incrementCount * DOSE_INCREMENTS[unit],
        startDate: PLAN.startDate,
        endDate: addDays(PLAN.startDate, durationDays),
      }),
    );

  const editArbitrary = fc.record({
    kind: fc.constantFrom('endDate', 'stepSize', 'hold'),
    dayFraction: fractionArbitrary,
    valueFraction: fractionArbitrary,
  });

  const getEditIndex = (plan, { dayFraction }) =>
    Math.round(dayFraction * (plan.limits.length - 2));

  /** Maps the fractions of `edit` to a day of `plan` and to a value in the allowed range. */
  function applyGeneratedEdit(plan, edit) {
    const today = addDays(plan.startDate, getEditIndex(plan, edit));
    const interpolateValue = (start, end) => start + edit.valueFraction * (end - start);
    const { minimum, maximum } = getStepSizeRange(plan, today);
    const { minimumDays, maximumDays } = getDurationRange(plan.stepDays);
    const stepSize = interpolateValue(minimum, maximum);
    const endDate = addDays(today, Math.round(interpolateValue(minimumDays, maximumDays)));
    return applyTaperPlanEdit(plan, { kind: edit.kind, stepSize, endDate }, today);
  }

  const planArbitrary = fc
    .tuple(newPlanArbitrary, fc.array(editArbitrary, { maxLength: 4 }))
    .map(([plan, edits]) => edits.reduce(applyGeneratedEdit, plan));

  function assertForAllPlans(assertPlan) {
    fc.assert(fc.property(planArbitrary, editArbitrary, assertPlan), PROPERTY_OPTIONS);
  }

  test('never rises', () => {
    assertForAllPlans(({ limits }) => {
      expect(limits).toEqual([...limits].sort((first, second) => second - first));
    });
  });

  test('stays above 0 before endDate', () => {
    assertForAllPlans(plan => {
      const days = listTaperDays({ taperPlans: [plan], taperDays: [] });
      const limits = days.filter(day => day.date < plan.endDate).map(day => day.planned);

      expect(Math.min(...limits)).toBeGreaterThan(0);
    });
  });

  test('is 0 on endDate', () => {
    assertForAllPlans(({ limits, startDate, endDate }) => {
      expect(limits[countDaysBetween(startDate, endDate)]).toBe(0);
    });
  });

  test('keeps its limits up to the day of a further edit', () => {
    assertForAllPlans((plan, edit) => {
      const frozenCount = getEditIndex(plan, edit) + 1;

      const { limits } = applyGeneratedEdit(plan, edit);

      expect(limits.slice(0, frozenCount)).toEqual(plan.limits.slice(0, frozenCount));
    });
  });
});
