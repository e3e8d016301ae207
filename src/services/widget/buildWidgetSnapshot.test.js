import { buildProfile } from '../../../test/factories/profiles';
import { buildTaperRecords, LIQUID_USAGE } from '../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { US_LOCALE } from '../../../test/fakes/createFakeServices';
import { findCurrentEntry } from '../../../test/support/widgetEntries';
import { reconcileState } from '../../shared/domain/reconcileState';
import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { createFormatters } from '../../shared/format/createFormatters';
import { toTimestamp } from '../../shared/utils/calendar';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

const FORMATTERS = createFormatters(US_LOCALE);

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
  ])(
    'rolls over after 24 hours when daylight saving %s',
    (description, quitDate, date, expectedTime) => {
      const { entries } = buildSnapshotAtQuit(quitDate, '21:00');

      expect(entries.find(({ title }) => title === 'Day\u00A01').startsAt).toBe(
        toTimestamp(date, expectedTime),
      );
    },
  );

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
    ['2027-01-15', '00:00', 'at 9:00\u00A0pm'],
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
      milestoneName: 'Milestones',
      milestoneCountdown: 'all done',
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
      milestoneCountdown: 'at 3:00\u00A0pm',
      accessibilityLabel: 'Landfall today at 3:00\u00A0pm.',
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
