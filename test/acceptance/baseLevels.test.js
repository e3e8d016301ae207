import fc from 'fast-check';

import { getBaseDayCount, listBaseModules } from '../../src/shared/domain/baseModules';
import { MS_PER_HOUR } from '../../src/shared/utils/calendar';
import { buildProfile } from '../factories/profiles';
import { getTimestampDaysAgo } from '../factories/time';
import { createTestStore } from '../support/createTestStore';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const SLIP_FIELDS = { kind: 'slip', amount: 1, unit: 'cigarette' };

/** `slip` is undefined while the log is empty. */
const OPERATIONS = {
  logSlip: ({ actions }) => actions.addLogEntry(SLIP_FIELDS),
  backdateSlip: ({ actions, at }) => actions.addLogEntry({ ...SLIP_FIELDS, at }),
  editSlip: ({ actions, slip, at }) => slip && actions.updateLogEntry(slip.id, { at }),
  deleteSlip: ({ actions, slip }) => slip && actions.deleteLogItem(slip.id),
  advanceClock: ({ clock, durationMs }) => clock.advanceTime(durationMs),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  durationMs: fc.nat(240).map(hours => hours * MS_PER_HOUR),
  slipIndex: fc.nat(),
});

function applyStep(
  { actions, services: { clock }, getRecords },
  { operationName, durationMs, slipIndex },
) {
  const { logEntries } = getRecords();
  const slip = logEntries[slipIndex % logEntries.length];
  const at = clock.getTimestamp() - durationMs;
  return OPERATIONS[operationName]({ actions, clock, slip, at, durationMs });
}

function getLevels({ services, getRecords }) {
  const dayCount = getBaseDayCount(getRecords(), services.clock.getTimestamp());
  return listBaseModules(dayCount).map(({ level }) => level);
}

test('lowers no module level in any sequence of slip changes and clock advances', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5 }), async steps => {
    const testStore = await createTestStore({
      records: { profile: buildProfile({ quitAt: getTimestampDaysAgo(5.5) }) },
    });

    for (const step of steps) {
      const previousLevels = getLevels(testStore);

      await applyStep(testStore, step);

      expect(testStore.store.getState().saveError).toBeNull();
      expect(getLevels(testStore).filter((level, index) => level < previousLevels[index])).toEqual(
        [],
      );
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
