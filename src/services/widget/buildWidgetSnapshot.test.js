import fc from 'fast-check';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildTaperRecords, LIQUID_USAGE } from '../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { findCurrentEntry } from '../../../test/support/widgetEntries';
import { getNextMilestone } from '../../shared/domain/milestones';
import { calculateQuitProgress } from '../../shared/domain/progress';
import { reconcileState } from '../../shared/domain/reconcileState';
import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { getTaperDay } from '../../shared/domain/taperDays';
import { createFormatters } from '../../shared/format/createFormatters';
import { formatRemainingTime } from '../../shared/format/durations';
import { MS_PER_DAY, MS_PER_MINUTE, toLocalDate, toTimestamp } from '../../shared/utils/calendar';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

const FORMATTERS = createFormatters({
  languageTag: 'en-US',
  countryCode: 'US',
  uses24HourClock: false,
});

function buildSnapshot(records, now = NOW) {
  const storedRecords = reconcileState({ ...DEFAULT_RECORDS, ...records }, now);
  return buildWidgetSnapshot(storedRecords, now, FORMATTERS);
}

/** Builds the snapshot written at the moment of quitting, at `time` on `date`. */
function buildSnapshotAtQuit(date, time) {
  const quitAt = toTimestamp(date, time);
  return buildSnapshot({ profile: buildProfile({ quitAt }) }, quitAt);
}

function getEntry(snapshot, date, time) {
  return findCurrentEntry(snapshot, toTimestamp(date, time));
}

test('has no entries without a profile', () => {
  expect(buildSnapshot({})).toMatchObject({ version: 1, entries: [] });
});

describe('after quitting', () => {
  test('starts with the current day and the next milestone', () => {
    const { entries } = buildSnapshot({
      profile: buildProfile({ quitAt: getTimestampDaysAgo(12) }),
    });

    expect(entries[0]).toEqual({
      startsAt: NOW,
      label: 'Days off nicotine',
      title: 'Day\u00A012',
      shortTitle: '12',
      milestoneName: '2 weeks',
      milestoneCountdown: 'in 2 days',
      doseText: null,
      progress: expect.closeTo(0.857),
      accessibilityLabel: 'Day\u00A012 off nicotine. Next milestone: 2 weeks, in 2 days.',
    });
  });

  test.each([
    ['08:00', 'Day\u00A03'],
    ['21:01', 'Day\u00A04'],
  ])('on 5 March at %s shows %s for a quit on 1 March at 21:00', (time, expectedTitle) => {
    const snapshot = buildSnapshotAtQuit('2027-03-01', '21:00');

    expect(getEntry(snapshot, '2027-03-05', time).title).toBe(expectedTitle);
  });

  test.each([
    ['starts', '2027-03-13', '2027-03-14', '22:00'],
    ['ends', '2027-11-06', '2027-11-07', '20:00'],
  ])('rolls over after 24 hours when daylight saving %s', (_, quitDate, date, expectedTime) => {
    const { entries } = buildSnapshotAtQuit(quitDate, '21:00');

    expect(entries.find(({ title }) => title === 'Day\u00A01').startsAt).toBe(
      toTimestamp(date, expectedTime),
    );
  });

  test('starts an entry on a date whose midnight daylight saving skips', () => {
    setTimeZone('America/Havana');

    const { entries } = buildSnapshotAtQuit('2027-03-10', '21:00');

    expect(entries.map(entry => entry.startsAt)).toContain(Date.parse('2027-03-14T01:00-04:00'));
  });

  test.each([
    ['2027-01-11', '21:00', 'in 4 days'],
    ['2027-01-12', '09:01', 'in 3 days'],
    ['2027-01-13', '23:59', 'in 2 days'],
    ['2027-01-14', '00:00', 'tomorrow'],
    ['2027-01-15', '00:00', 'at 9:00 pm'],
  ])('on %s at %s counts down to 15 January at 21:00 as "%s"', (date, time, expectedText) => {
    const snapshot = buildSnapshotAtQuit('2027-01-01', '21:00');

    expect(getEntry(snapshot, date, time).milestoneCountdown).toBe(expectedText);
  });

  test('moves to the next milestone when one is reached', () => {
    const snapshot = buildSnapshotAtQuit('2027-01-01', '21:00');

    expect(getEntry(snapshot, '2027-01-01', '21:19').milestoneName).toBe('20 min');
    expect(getEntry(snapshot, '2027-01-01', '21:20').milestoneName).toBe('2 hours');
  });

  test('reports that all milestones are reached', () => {
    const { entries } = buildSnapshot({
      profile: buildProfile({ quitAt: getTimestampDaysAgo(4000) }),
    });

    expect(entries[0]).toMatchObject({
      title: 'Day\u00A04,000',
      milestoneName: 'All milestones',
      milestoneCountdown: 'reached',
      progress: 1,
    });
  });

  test('expires at the first change after 60 days', () => {
    const { expiresAt } = buildSnapshotAtQuit('2027-01-01', '21:00');

    expect(expiresAt).toBe(toTimestamp('2027-03-03', '00:00'));
  });
});

describe('before a quit date', () => {
  const records = { profile: buildProfile({ quitAt: getTimestampDaysAgo(-5) }) };

  test('counts the dates that remain', () => {
    expect(buildSnapshot(records).entries[0]).toMatchObject({
      label: 'On approach',
      title: 'Day\u00A0−5',
      shortTitle: '−5',
      milestoneName: 'Landfall',
      milestoneCountdown: 'on Jan\u00A013',
      doseText: null,
    });
  });

  test('shows the quit time on the date itself', () => {
    expect(getEntry(buildSnapshot(records), '2027-01-13', '08:00')).toMatchObject({
      title: 'Today',
      milestoneCountdown: 'at 3:00 pm',
      accessibilityLabel: 'Landfall today at 3:00 pm.',
    });
  });
});

describe('during a taper', () => {
  test('shows 0 of 11 on Tuesday after 9 of 12 on Monday', () => {
    const records = buildTaperRecords({
      usage: { nicotineType: 'pouch', baselineDaily: 12 },
      elapsedDays: 4,
      durationDays: 12,
      stepDays: 1,
      doses: [9],
    });

    const snapshot = buildSnapshot(records, toTimestamp('2027-01-04', '20:00'));

    expect(getEntry(snapshot, '2027-01-04', '23:59').doseText).toBe('9 of 12 today');
    expect(getEntry(snapshot, '2027-01-05', '00:00').doseText).toBe('0 of 11 today');
  });

  test.each([
    [4, 0.4],
    [13, 1],
  ])('converts a dose of %d out of 10 to a progress of %d', (dose, expectedProgress) => {
    const { entries } = buildSnapshot(buildTaperRecords({ doses: [dose] }));

    expect(entries[0].progress).toBe(expectedProgress);
  });

  test('shows a fractional dose', () => {
    const { entries } = buildSnapshot(buildTaperRecords({ usage: LIQUID_USAGE, doses: [1.25] }));

    expect(entries[0].doseText).toBe('1.25 of 2 today');
  });

  test('switches from the dose to days off on Day 0', () => {
    const snapshot = buildSnapshot(buildTaperRecords({ elapsedDays: 19 }));

    expect(getEntry(snapshot, '2027-01-09', '00:00')).toMatchObject({
      label: 'Days off nicotine',
      title: 'Day\u00A00',
      milestoneName: '20 min',
      doseText: null,
    });
  });
});

describe('agreement with the Home page', () => {
  const createDurationArbitrary = (minDays, maxDays) =>
    fc
      .noBias(fc.integer({ min: minDays * 1440, max: maxDays * 1440 }))
      .map(minutes => minutes * MS_PER_MINUTE);
  const arbitraryColdRecords = fc
    .tuple(
      fc.oneof(createDurationArbitrary(-10, 5), createDurationArbitrary(5, 400)),
      fc.array(createDurationArbitrary(0, 6), { maxLength: 5 }),
    )
    .map(([quitAgeMs, slipAgesMs]) => ({
      profile: buildProfile({ quitAt: NOW - quitAgeMs }),
      logEntries: slipAgesMs
        .toSorted((first, second) => second - first)
        .map(ageMs => buildSlip({ at: NOW - ageMs })),
    }));
  const arbitraryTaperRecords = fc
    .array(fc.nat(12), { minLength: 1, maxLength: 20 })
    .map(doses => buildTaperRecords({ elapsedDays: doses.length - 1, doses }));

  /** Returns the entry fields that the Home page shows if the app is opened at `now`. */
  function getHomeFields(storedRecords, now) {
    const records = reconcileState(storedRecords, now);
    const { hasQuit, dayNumber } = calculateQuitProgress(records, now);
    const taperDay = getTaperDay(records, toLocalDate(now));
    const doseText = taperDay && `${taperDay.actual ?? 0} of ${taperDay.planned} today`;
    const title = FORMATTERS.formatDayNumber(dayNumber);
    if (!hasQuit) {
      return { title: dayNumber === 0 ? 'Today' : title, doseText };
    }
    const { name, at } = getNextMilestone(records, now);
    return {
      title,
      doseText,
      milestoneName: name,
      // Under 2 days, the Home page counts hours and minutes, which a widget cannot update.
      ...(at - now >= 2 * MS_PER_DAY && {
        milestoneCountdown: `in ${formatRemainingTime(at - now, FORMATTERS)}`,
      }),
    };
  }

  test('holds at any instant of the next 60 days', () => {
    const property = fc.property(
      fc.oneof(arbitraryColdRecords, arbitraryTaperRecords),
      fc.array(fc.oneof(createDurationArbitrary(0, 3), createDurationArbitrary(0, 60)), {
        minLength: 10,
      }),
      (records, delaysMs) => {
        const storedRecords = reconcileState({ ...DEFAULT_RECORDS, ...records }, NOW);

        const snapshot = buildSnapshot(storedRecords);

        for (const now of delaysMs.map(delayMs => NOW + delayMs)) {
          expect(findCurrentEntry(snapshot, now)).toMatchObject(getHomeFields(storedRecords, now));
        }
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
