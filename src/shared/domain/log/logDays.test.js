import fc from 'fast-check';

import { generateLogHistory } from '../../../../test/factories/generateLogHistory';
import { buildCraving, buildSlip, buildWin } from '../../../../test/factories/logEntries';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import { createRange } from '../../utils/arrays';
import { MS_PER_HOUR } from '../../utils/calendar';
import { listLogDays } from './logDays';

const DOSE_DAY = { date: '2027-01-08', planned: 8, actual: 0, overLimit: false };

function listDays(options) {
  const emptyRecords = { logEntries: [], sosSessions: [], taperDays: [] };
  return listLogDays({ ...emptyRecords, kind: null, dayCount: 10, ...options });
}

const listDates = options => listDays(options).map(day => day.date);
const listKinds = options => listDays(options).flatMap(day => day.items.map(item => item.kind));

test('orders days and their entries newest first', () => {
  const logEntries = [2, 0.2, 0.1].map(daysAgo =>
    buildCraving({ at: getTimestampDaysAgo(daysAgo) }),
  );

  expect(listDays({ logEntries })).toEqual([
    { date: '2027-01-08', items: [logEntries[2], logEntries[1]] },
    { date: '2027-01-06', items: [logEntries[0]] },
  ]);
});

test('dates an entry by its own UTC offset', () => {
  const logEntries = [buildCraving({ at: NOW, utcOffsetMinutes: 540 })];

  expect(listDates({ logEntries })).toEqual(['2027-01-09']);
});

test('lists a date once when westward travel returns to it', () => {
  const logEntries = [
    buildCraving({ at: Date.parse('2027-01-07T10:00+09:00'), utcOffsetMinutes: 540 }),
    buildCraving({ at: Date.parse('2027-01-08T00:30+09:00'), utcOffsetMinutes: 540 }),
    buildCraving({ at: Date.parse('2027-01-07T18:00-08:00'), utcOffsetMinutes: -480 }),
  ];

  expect(listDates({ logEntries })).toEqual(['2027-01-08', '2027-01-07']);
});

test('counts only days that have an entry of kind toward dayCount', () => {
  const logEntries = [
    buildWin({ at: getTimestampDaysAgo(6) }),
    buildWin({ at: getTimestampDaysAgo(5) }),
    buildCraving({ at: NOW }),
  ];

  expect(listDates({ logEntries, kind: 'win', dayCount: 1 })).toEqual(['2027-01-03']);
});

test('reads fewer than 100 of 10,000 entries for the first 10 days', () => {
  const history = generateLogHistory({ entryCount: 10_000, dayCount: 1826 });
  const readProperty = jest.fn(Reflect.get);

  listDates({ logEntries: new Proxy(history, { get: readProperty }) });

  expect(readProperty.mock.calls.length).toBeLessThan(100);
});

test('returns a prefix of the complete list for any dayCount and mix of UTC offsets', () => {
  const timeArbitrary = fc.record({
    at: fc.nat(200).map(hourCount => NOW - hourCount * MS_PER_HOUR),
    utcOffsetMinutes: fc.constantFrom(-720, -300, 0, 345, 840),
  });
  const timesArbitrary = fc
    .array(timeArbitrary, { minLength: 5, maxLength: 40 })
    .map(times => [...times].sort((first, second) => first.at - second.at));
  const recordsArbitrary = fc.record({
    logEntries: timesArbitrary.map(times => times.map(buildCraving)),
    sosSessions: timesArbitrary.map(times =>
      times.map(({ at, utcOffsetMinutes }) => buildSosSession({ startedAt: at, utcOffsetMinutes })),
    ),
  });

  fc.assert(
    fc.property(recordsArbitrary, fc.integer({ min: 1, max: 6 }), (records, dayCount) => {
      const allDays = listDays({ ...records, dayCount: Infinity });

      expect(listDays({ ...records, dayCount })).toEqual(allDays.slice(0, dayCount));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  { kind: null, expectedKinds: ['dose', 'win', 'sos', 'craving'] },
  { kind: 'craving', expectedKinds: ['sos', 'craving'] },
  { kind: 'win', expectedKinds: ['win'] },
])('lists $expectedKinds for the kind $kind', ({ kind, expectedKinds }) => {
  const records = {
    logEntries: [buildCraving({ at: NOW - 2 * MS_PER_HOUR }), buildWin({ at: NOW })],
    sosSessions: [buildSosSession({ startedAt: NOW - MS_PER_HOUR })],
    taperDays: [DOSE_DAY],
  };

  expect(listKinds({ ...records, kind })).toEqual(expectedKinds);
});

test('omits an unlogged taper day', () => {
  expect(listDays({ taperDays: [{ ...DOSE_DAY, actual: null }] })).toEqual([]);
});

test('omits an abandoned session', () => {
  expect(listDays({ sosSessions: [buildSosSession({ outcome: 'abandoned' })] })).toEqual([]);
});

test('lists a slipped session only as its slip entry, even after that is backdated', () => {
  const session = buildSosSession({ outcome: 'slipped' });
  const logEntries = [buildSlip({ id: session.id, at: getTimestampDaysAgo(3) })];

  expect(listKinds({ logEntries, sosSessions: [session] })).toEqual(['slip']);
});

test('lists a slipped session that has no slip entry', () => {
  expect(listKinds({ sosSessions: [buildSosSession({ outcome: 'slipped' })] })).toEqual(['sos']);
});

test('reads fewer than 20 of 1,000 daily sessions for the first 10 days', () => {
  const history = createRange(1000).map(index =>
    buildSosSession({ startedAt: getTimestampDaysAgo(1000 - index) }),
  );
  const readProperty = jest.fn(Reflect.get);

  listDays({ sosSessions: new Proxy(history, { get: readProperty }) });

  expect(readProperty.mock.calls.length).toBeLessThan(20);
});
