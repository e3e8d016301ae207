import { buildTaperRecords } from '../../../test/factories/taper';
import { NOW } from '../../../test/factories/time';
import {
  buildTaperLimits,
  createTaperPlan,
  getFirstPlanStart,
  listCurrentPlans,
  listUpcomingSteps,
} from './taper';

describe('buildTaperLimits', () => {
  test.each([
    [
      { startDose: 10, durationDays: 20, stepDays: 2, doseIncrement: 1 },
      [10, 10, 9, 9, 8, 8, 7, 7, 6, 6, 5, 5, 4, 4, 3, 3, 2, 2, 1, 1, 0],
    ],
    [
      { startDose: 10, durationDays: 20, stepDays: 3, doseIncrement: 1 },
      [10, 10, 10, 9, 9, 9, 8, 8, 8, 6, 6, 6, 5, 5, 5, 3, 3, 3, 2, 2, 0],
    ],
    [
      { startDose: 2, durationDays: 7, stepDays: 2, doseIncrement: 0.1 },
      [2, 2, 1.5, 1.5, 1, 1, 0.5, 0],
    ],
  ])('builds the limits for %j', (parameters, expected) => {
    expect(buildTaperLimits(parameters)).toEqual(expected);
  });

  test('does not round floating-point error up to the next increment', () => {
    const limits = buildTaperLimits({
      startDose: 0.7,
      durationDays: 7,
      stepDays: 1,
      doseIncrement: 0.1,
    });

    expect(limits).toEqual([0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1, 0]);
  });

  test('stays at one increment when stepSize would reach 0 early', () => {
    const limits = buildTaperLimits({
      startDose: 4,
      durationDays: 7,
      stepDays: 2,
      doseIncrement: 1,
      stepSize: 2,
    });

    expect(limits).toEqual([4, 4, 2, 2, 1, 1, 1, 0]);
  });

  test.each([0, 7])('rejects stepDays of %i for 7 days', stepDays => {
    const parameters = { startDose: 10, durationDays: 7, stepDays, doseIncrement: 1 };

    expect(() => buildTaperLimits(parameters)).toThrow('stepDays must be from 1 to 6');
  });
});

test.each(['2027-01-14', '2027-07-08'])('createTaperPlan rejects the endDate %s', endDate => {
  const fields = { unit: 'pouch', startDose: 10, startDate: '2027-01-08', endDate, stepDays: 2 };

  expect(() => createTaperPlan(fields)).toThrow('durationDays must be from 7 to 180');
});

test.each([
  [
    { unit: 'device', baselineDaily: 2 / 7, puffsPerUnit: 600 },
    { unit: 'puff', startDose: 172 },
  ],
  [
    { unit: 'ml', baselineDaily: 10 / 7, puffsPerUnit: 300 },
    { unit: 'ml', startDose: 1.5 },
  ],
  [
    { unit: 'pouch', baselineDaily: 0.5, puffsPerUnit: null },
    { unit: 'pouch', startDose: 1 },
  ],
])('getFirstPlanStart converts %j to %j', (usage, expected) => {
  expect(getFirstPlanStart(usage, '2027-01-08')).toMatchObject(expected);
});

test('listUpcomingSteps skips the steps that rounding makes equal', () => {
  const [plan] = buildTaperRecords({
    usage: { nicotineType: 'pouch', baselineDaily: 2 },
  }).taperPlans;

  expect(listUpcomingSteps(plan, '2027-01-08')).toEqual([
    { date: '2027-01-18', limit: 1 },
    { date: '2027-01-28', limit: 0 },
  ]);
});

test.each([
  ['pouch', ['completed', 'active']],
  ['ml', ['active']],
])('for a pouch plan after a completed %s plan, listCurrentPlans lists %j', (unit, expected) => {
  const taperPlans = [
    { status: 'completed', unit, completedAt: NOW },
    { status: 'active', unit: 'pouch', completedAt: null },
  ];

  const plans = listCurrentPlans({ taperPlans, quitAttempts: [] });

  expect(plans.map(plan => plan.status)).toEqual(expected);
});

test('listCurrentPlans lists every plan of a taper whose attempt has since ended', () => {
  const taperPlans = [10, 20].map(completedAt => ({
    status: 'completed',
    unit: 'pouch',
    completedAt,
  }));

  const plans = listCurrentPlans({ taperPlans, quitAttempts: [{ endedAt: 30 }] });

  expect(plans).toEqual(taperPlans);
});
