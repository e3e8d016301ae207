import { buildTaperRecords, LIQUID_USAGE } from '../../../test/factories/taper';
import { getTaperEndChanges } from './taperCompletion';
import {
  calculateRecentDose,
  getTaperDay,
  groupDaysByStep,
  listEndedTaperDays,
  listTaperDays,
  shouldOfferHold,
} from './taperDays';

const TODAY = '2027-01-08';

test('listTaperDays distinguishes an unlogged day from a logged 0', () => {
  const days = listTaperDays(buildTaperRecords({ elapsedDays: 2, doses: [null, 0] }));

  expect(days.slice(0, 2).map(day => day.actual)).toEqual([null, 0]);
});

describe('getTaperDay', () => {
  test.each([
    [10, false],
    [11, true],
  ])('for a dose of %i and a limit of 10, overLimit is %s', (actual, expected) => {
    expect(getTaperDay(buildTaperRecords({ doses: [actual] }), TODAY).overLimit).toBe(expected);
  });

  test('ignores an excess that is too small to display', () => {
    const records = buildTaperRecords({ usage: LIQUID_USAGE, doses: [2.003] });

    expect(getTaperDay(records, TODAY).overLimit).toBe(false);
  });

  test('returns the limit of a future date', () => {
    expect(getTaperDay(buildTaperRecords(), '2027-01-27')).toMatchObject({
      planned: 1,
      actual: null,
    });
  });

  test('returns the first day for a date before the plan', () => {
    expect(getTaperDay(buildTaperRecords({ doses: [4] }), '2027-01-07')).toMatchObject({
      date: TODAY,
      planned: 10,
      actual: 4,
    });
  });

  test('returns null from endDate', () => {
    expect(getTaperDay(buildTaperRecords(), '2027-01-28')).toBeNull();
  });

  test('returns null once the plan is abandoned', () => {
    const records = buildTaperRecords();

    expect(getTaperDay({ ...records, ...getTaperEndChanges(records) }, TODAY)).toBeNull();
  });
});

describe('shouldOfferHold', () => {
  test.each([
    { doses: [9, 9, 11, 11, 11], expected: true },
    { doses: [9, 11, 11, 11, 2], expected: true },
    { doses: [11, null, 11, 11], expected: true },
    { doses: [9, 9, 9, 11, 11], expected: false },
    { doses: [11, 11, 11, 9], expected: false },
    { doses: [9, 9, 11, 11, 11], lastEditDate: TODAY, expected: false },
  ])(
    'is $expected on day 4 for doses $doses and lastEditDate $lastEditDate',
    ({ doses, lastEditDate = null, expected }) => {
      const records = buildTaperRecords({ elapsedDays: 4, doses });
      const plan = { ...records.taperPlans[0], lastEditDate };

      expect(shouldOfferHold({ plan, days: listTaperDays(records) }, TODAY)).toBe(expected);
    },
  );
});

test.each([
  ['2027-01-04', true],
  ['2027-01-05', false],
])(
  'over the limit from 5 to 7 January with an edit on %s, shouldOfferHold is %s',
  (lastEditDate, expected) => {
    const records = buildTaperRecords({ elapsedDays: 4, doses: [null, 12, 12, 12] });
    const plan = { ...records.taperPlans[0], lastEditDate };

    expect(shouldOfferHold({ plan, days: listTaperDays(records) }, TODAY)).toBe(expected);
  },
);

test('groupDaysByStep starts a group at each change of limit', () => {
  const days = [3, 3, 2, 3].map(planned => ({ planned }));

  expect(groupDaysByStep(days).map(group => group.length)).toEqual([2, 1, 1]);
});

test.each([
  ['completed', [10, null, 9], 20],
  ['abandoned', [10, null, 9], 3],
  ['abandoned', [], 1],
])('listEndedTaperDays of a %s plan with the doses %j has %i items', (status, doses, expected) => {
  const { taperPlans, taperDays } = buildTaperRecords({ doses });

  const days = listEndedTaperDays({ taperPlans: [{ ...taperPlans[0], status }], taperDays });

  expect(days).toHaveLength(expected);
});

describe('calculateRecentDose on the fifth date', () => {
  test.each([
    ['is 0 without a logged day', [], 0],
    ['is the median of the last three logged days', [20, 9, 15, 10], 10],
    ['skips unlogged days', [12, null, null, null], 12],
    ['rounds up to the increment', [9, 10], 10],
    ['excludes today while it is within the limit', [12, null, null, null, 2], 12],
    ['includes today once it is over the limit', [12, null, null, null, 14], 13],
  ])('%s', (description, doses, expected) => {
    const records = buildTaperRecords({ elapsedDays: 4, doses });
    const taper = { plan: records.taperPlans[0], days: listTaperDays(records) };

    expect(calculateRecentDose(taper, TODAY)).toBe(expected);
  });
});
