import fc from 'fast-check';

import { generateLogHistory } from '../../../../test/factories/generateLogHistory';
import { buildProfile } from '../../../../test/factories/profiles';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';
import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import { listBadges } from '../../../shared/domain/badges/badges';
import { listSlips } from '../../../shared/domain/log/slips';
import { MS_PER_HOUR } from '../../../shared/utils/calendar';
import { selectUnseenBadges } from './badgeSlice';

const RECORDS = {
  profile: buildProfile({ quitAt: getTimestampDaysAgo(6) }),
  logEntries: generateLogHistory({ entryCount: 8, dayCount: 6 }),
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom('log', 'backdate', 'edit', 'delete'),
    elapsedHours: fc.nat(120),
    hoursAgo: fc.nat(500),
    slipIndex: fc.nat(),
    amount: fc.integer({ min: 1, max: 100 }),
    triggerIds: fc.subarray(['pain', 'store', 'anxiety']),
  }),
  { minLength: 1, maxLength: 12 },
);

async function advanceClock({ actions, services }, { elapsedHours }) {
  services.clock.advanceTime(elapsedHours * MS_PER_HOUR);
  await actions.reconcileRecords();
}

/** An edit or deletion without a stored slip logs one instead. */
function mutateSlips({ actions, services, getRecords }, step) {
  const { operation, hoursAgo, slipIndex, amount, triggerIds } = step;
  const slips = listSlips(getRecords().logEntries);
  const fields = { kind: 'slip', unit: 'cigarette', amount, triggerIds };
  const at = services.clock.getTimestamp() - hoursAgo * MS_PER_HOUR;

  if (operation === 'backdate') {
    return actions.addLogEntry({ ...fields, at });
  }
  if (operation === 'log' || slips.length === 0) {
    return actions.addLogEntry(fields);
  }
  const { id } = slips[slipIndex % slips.length];
  return operation === 'edit'
    ? actions.updateLogEntry(id, { ...fields, at })
    : actions.deleteLogItem(id);
}

function listCurrentBadges({ services, getRecords }) {
  return listBadges(getRecords(), services.clock.getTimestamp());
}

test('no sequence of slip mutations revokes or redates a badge', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const app = await createTestStore({ records: RECORDS });
    for (const step of steps) {
      await advanceClock(app, step);
      const previousUnlocks = app.getRecords().badgeUnlocks;

      const result = await mutateSlips(app, step);

      expect(result.ok).toBe(true);
      expect(app.getRecords().badgeUnlocks).toEqual(previousUnlocks);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a user who logs slips has the badges, dates and progress of one who logs none', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const appWithSlips = await createTestStore({ records: RECORDS });
    const appWithoutSlips = await createTestStore({ records: RECORDS });

    for (const step of steps) {
      await mutateSlips(appWithSlips, step);
      await advanceClock(appWithSlips, step);
      await advanceClock(appWithoutSlips, step);
    }

    expect(listCurrentBadges(appWithSlips)).toEqual(listCurrentBadges(appWithoutSlips));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('deleting the entry that earned a badge keeps the badge', async () => {
  const { actions, getRecords } = await createTestStore({ records: { profile: buildProfile() } });
  const { id } = await actions.addLogEntry({ kind: 'win' });

  await actions.deleteLogItem(id);

  expect(getRecords().badgeUnlocks.map(unlock => unlock.badgeId)).toContain('wins:1');
});

test('markBadgesSeen leaves the other badges unseen', async () => {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(2) });
  const { store, actions } = await createTestStore({ records: { profile } });

  await actions.markBadgesSeen(['daysOff:1']);

  expect(selectUnseenBadges(store.getState()).map(badge => badge.id)).toEqual([
    'daysOff:2',
    'quitDateReached:1',
  ]);
});

describe('seven days after the end of a taper, before the Day 0 page is dismissed', () => {
  const records = buildTaperRecords({ elapsedDays: 27 });
  const listUnlockedIds = app => app.getRecords().badgeUnlocks.map(unlock => unlock.badgeId);

  test('extendTaper unlocks no badge for the days since quitAt or for the taper’s end', async () => {
    const app = await createTestStore({ records });

    await app.actions.extendTaper({ endDate: '2027-01-15', stepDays: 2 });

    expect(listUnlockedIds(app)).toEqual(['taperPlans:1']);
  });

  test('dismissDayZeroPrompt unlocks those badges at the times when they were reached', async () => {
    const app = await createTestStore({ records });

    await app.actions.dismissDayZeroPrompt(records.profile.quitAt);

    expect(app.getRecords().badgeUnlocks).toEqual(
      expect.arrayContaining([
        {
          badgeId: 'completedTapers:1',
          unlockedAt: Date.parse('2027-01-01T00:00-05:00'),
          isSeen: false,
        },
        { badgeId: 'daysOff:3', unlockedAt: Date.parse('2027-01-04T00:00-05:00'), isSeen: false },
      ]),
    );
  });
});
