import { buildSosSession } from '../../../../test/factories/sosSessions';
import { buildTaperRecords, DEVICE_USAGE, LIQUID_USAGE } from '../../../../test/factories/taper';
import { NOW } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';
import { listTaperDays } from '../../../shared/domain/taperDays';
import { getLastDoseTimestamp } from '../../../shared/domain/taperDoses';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../shared/utils/calendar';

async function createTaperStore({ now, ...taperOptions } = {}) {
  const testStore = await createTestStore({ records: buildTaperRecords(taperOptions), now });
  const listDoses = () =>
    listTaperDays(testStore.getRecords())
      .filter(day => day.actual !== null)
      .map(day => [day.date, day.actual]);
  return { ...testStore, clock: testStore.services.clock, listDoses };
}

describe('addDose', () => {
  test('counts every call of a concurrent series without floating-point error', async () => {
    const { actions, listDoses } = await createTaperStore({ usage: LIQUID_USAGE });

    await Promise.all([actions.addDose(0.1), actions.addDose(0.1), actions.addDose(0.1)]);

    expect(listDoses()).toEqual([['2027-01-08', 0.3]]);
  });

  test('does not go below 0', async () => {
    const { actions, listDoses } = await createTaperStore({ usage: DEVICE_USAGE, doses: [4] });

    await actions.addDose(-10);

    expect(listDoses()).toEqual([['2027-01-08', 0]]);
  });

  test('restores the time of the previous dose when one is removed', async () => {
    const { actions, clock, getRecords } = await createTaperStore();
    await actions.addDose(1);
    clock.advanceTime(MS_PER_HOUR);
    await actions.addDose(1);

    await actions.addDose(-1);

    expect(getLastDoseTimestamp(getRecords().taperDays, '2027-01-08')).toBe(NOW);
  });
});

test('a higher typed total makes the time of the last dose unknown', async () => {
  const { actions, getRecords } = await createTaperStore();
  await actions.addDose(1);

  await actions.setDoseTotal({ date: '2027-01-08', actual: 5 });

  expect(getLastDoseTimestamp(getRecords().taperDays, '2027-01-08')).toBeNull();
});

describe('daylight saving', () => {
  test.each([
    {
      dates: ['2027-03-13', '2027-03-14', '2027-03-15'],
      startAt: '2027-03-13T05:30Z',
      doses: [24, 23, 24],
      elapsedDays: 0,
    },
    {
      dates: ['2026-10-31', '2026-11-01', '2026-11-02'],
      startAt: '2026-10-31T04:30Z',
      doses: [24, 25, 24],
      elapsedDays: 90,
    },
  ])('assigns hourly doses to $dates as $doses', async ({ dates, startAt, doses, elapsedDays }) => {
    const { actions, clock, listDoses } = await createTaperStore({
      now: Date.parse(startAt),
      elapsedDays,
      durationDays: 180,
    });

    for (let hour = 0; hour < doses[0] + doses[1] + doses[2]; hour += 1) {
      await actions.addDose(1);
      clock.advanceTime(MS_PER_HOUR);
    }

    expect(listDoses()).toEqual(dates.map((date, index) => [date, doses[index]]));
  });
});

describe('travel', () => {
  const AFTER_MIDNIGHT = Date.parse('2027-01-08T06:00Z');

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'keeps each date once in %s',
    async zone => {
      const { actions, getRecords } = await createTaperStore({ durationDays: 7 });

      setTimeZone(zone);
      await actions.addDose(1);

      const daysOfMonth = listTaperDays(getRecords()).map(day => Number(day.date.slice(8)));
      expect(daysOfMonth).toEqual([8, 9, 10, 11, 12, 13, 14, 15]);
    },
  );

  test('adds to the existing record of a date that repeats', async () => {
    const { actions, listDoses } = await createTaperStore({
      now: AFTER_MIDNIGHT,
      elapsedDays: 1,
      doses: [8],
    });

    setTimeZone('America/Los_Angeles');
    await actions.addDose(1);

    expect(listDoses()).toEqual([['2027-01-07', 9]]);
  });

  test('logs to startDate when the local date is before it', async () => {
    const { actions, listDoses } = await createTaperStore({ now: AFTER_MIDNIGHT });

    setTimeZone('America/Los_Angeles');
    await actions.addDose(1);

    expect(listDoses()).toEqual([['2027-01-08', 1]]);
  });

  test('moves quitAt to local midnight while the plan is active', async () => {
    const { actions, getRecords } = await createTaperStore();

    setTimeZone('Asia/Tokyo');
    await actions.reconcileRecords();

    expect(getRecords().profile.quitAt).toBe(Date.parse('2027-01-27T15:00Z'));
  });

  test('does not reopen a completed plan', async () => {
    const { actions, getRecords } = await createTaperStore({
      now: AFTER_MIDNIGHT,
      elapsedDays: 20,
    });

    setTimeZone('America/Los_Angeles');
    await actions.reconcileRecords();

    expect(getRecords()).toMatchObject({
      profile: { quitAt: Date.parse('2027-01-08T05:00Z') },
      taperPlans: [{ status: 'completed' }],
    });
  });
});

describe('completion', () => {
  test.each([
    ['2027-01-28T04:59:59Z', 'active'],
    ['2027-01-28T05:00:00Z', 'completed'],
    ['2027-02-04T20:00:00Z', 'completed'],
  ])('at %s the plan is %s and quitAt is the start of endDate', async (time, status) => {
    const { getRecords } = await createTaperStore({ now: Date.parse(time) });

    expect(getRecords()).toMatchObject({
      profile: { quitAt: Date.parse('2027-01-28T05:00Z') },
      taperPlans: [{ status }],
    });
  });

  test('is undone when the clock is set back before quitAt', async () => {
    const { actions, clock, getRecords } = await createTaperStore({ elapsedDays: 27 });

    clock.advanceTime(-20 * MS_PER_DAY);
    await actions.reconcileRecords();

    expect(getRecords()).toMatchObject({
      profile: { maxCleanDays: 0 },
      taperPlans: [{ status: 'active' }],
    });
  });
});

describe('editTaperPlan', () => {
  test('moves quitAt to the new endDate', async () => {
    const { actions, getRecords } = await createTaperStore();

    await actions.editTaperPlan({ kind: 'hold' });

    expect(getRecords().profile.quitAt).toBe(Date.parse('2027-01-30T05:00Z'));
  });

  test('changes nothing for an invalid edit', async () => {
    const { actions, getRecords } = await createTaperStore();
    const previousRecords = getRecords();

    await actions.editTaperPlan({ kind: 'endDate', endDate: '2027-01-14' });

    expect(getRecords()).toBe(previousRecords);
  });
});

test('endTaperNow abandons the plan and sets quitAt to now', async () => {
  const { actions, getRecords } = await createTaperStore();

  await actions.endTaperNow();

  expect(getRecords()).toMatchObject({
    profile: { method: 'cold', quitAt: NOW },
    taperPlans: [{ status: 'abandoned' }],
  });
});

describe('extendTaper two days after completion', () => {
  async function extendCompletedPlan() {
    const { actions, getRecords } = await createTaperStore({ elapsedDays: 9, durationDays: 7 });
    await actions.extendTaper({ endDate: '2027-01-15', stepDays: 3 });
    return getRecords();
  }

  test('continues the schedule from the last limit above 0', async () => {
    const limits = listTaperDays(await extendCompletedPlan()).map(day => day.planned);

    expect(limits).toEqual([10, 10, 8, 8, 5, 5, 3, 0, 0, 3, 3, 3, 2, 2, 2, 1, 0]);
  });

  test('restarts the counters and milestones', async () => {
    expect(await extendCompletedPlan()).toMatchObject({
      profile: { quitAt: Date.parse('2027-01-15T05:00Z'), maxCleanDays: 0 },
      milestoneUnlocks: [],
    });
  });
});

test.each([
  ['pouches', undefined, 1],
  ['puffs', DEVICE_USAGE, 1],
  ['ml', LIQUID_USAGE, 0.003333],
])('use after SOS is a dose in %s and not a slip', async (description, usage, actual) => {
  const { actions, getRecords } = await createTaperStore({ usage });

  await actions.endSosSession(buildSosSession({ outcome: 'slipped' }));

  expect(getRecords()).toMatchObject({ taperDays: [{ actual }], logEntries: [] });
});
