import {
  buildIfThenPlan,
  buildInsightRecords,
  buildPastCraving,
} from '../../../../test/factories/insights';
import { buildSlip } from '../../../../test/factories/logEntries';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { getPastTimestamp, NOW } from '../../../../test/factories/time';
import { calculateIfThenPlanResult, editIfThenPlan, listPlansForProtocol } from './ifThenPlans';

const PLAN = buildIfThenPlan({ triggerId: 'stress', createdAt: getPastTimestamp(5, '12:00') });
const triggerIds = ['stress'];

function calculateResult(records) {
  return calculateIfThenPlanResult(buildInsightRecords(records), PLAN);
}

describe('calculateIfThenPlanResult', () => {
  const craving = buildPastCraving(1, '09:00', { triggerIds });

  test.each([
    ['a craving before the plan', { logEntries: [buildPastCraving(5, '11:59', { triggerIds })] }],
    [
      'a craving with another trigger',
      { logEntries: [buildPastCraving(1, '09:00', { triggerIds: ['coffee'] })] },
    ],
    [
      'an abandoned session',
      { sosSessions: [buildSosSession({ outcome: 'abandoned', triggerIds })] },
    ],
  ])('ignores %s', (description, records) => {
    expect(calculateResult(records)).toEqual({ passedCount: 0, totalCount: 0 });
  });

  test.each([
    ['10:00', 0],
    ['10:01', 1],
  ])(
    'for a craving at 09:00 and an untagged slip at %s has a passedCount of %i',
    (time, passedCount) => {
      const slip = buildSlip({ at: getPastTimestamp(1, time) });

      expect(calculateResult({ logEntries: [craving, slip] })).toEqual({
        passedCount,
        totalCount: 1,
      });
    },
  );

  test.each([
    ['10:00', 1],
    ['10:01', 2],
  ])('for cravings at 09:00 and %s has a totalCount of %i', (time, expected) => {
    const logEntries = [craving, buildPastCraving(1, time, { triggerIds })];

    expect(calculateResult({ logEntries }).totalCount).toBe(expected);
  });

  test('counts a craving and the session after it once', () => {
    const session = buildSosSession({ startedAt: getPastTimestamp(1, '09:05'), triggerIds });

    expect(calculateResult({ logEntries: [craving], sosSessions: [session] })).toEqual({
      passedCount: 1,
      totalCount: 1,
    });
  });

  test('counts a slipped session without a slip entry as not passed', () => {
    const session = buildSosSession({ outcome: 'slipped', triggerIds });

    expect(calculateResult({ sosSessions: [session] })).toEqual({ passedCount: 0, totalCount: 1 });
  });
});

describe('editIfThenPlan', () => {
  test('moves effectiveAt when the action changes', () => {
    expect(editIfThenPlan(PLAN, { triggerId: 'stress', action: 'Stretch' }, NOW).effectiveAt).toBe(
      NOW,
    );
  });

  test('keeps effectiveAt when nothing changes', () => {
    expect(editIfThenPlan(PLAN, PLAN, NOW).effectiveAt).toBe(PLAN.createdAt);
  });
});

test('listPlansForProtocol lists matching plans before those of custom triggers', () => {
  const ifThenPlans = ['stress', 'coffee', 'custom'].map(triggerId =>
    buildIfThenPlan({ triggerId }),
  );

  const plans = listPlansForProtocol(
    { ifThenPlans, protocols: [{ triggerIds }, { triggerIds: ['coffee'] }] },
    { triggerIds },
  );

  expect(plans.map(plan => plan.triggerId)).toEqual(['stress', 'custom']);
});
