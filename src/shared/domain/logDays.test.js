import fc from 'fast-check';

import { generateLogHistory } from '../../../test/factories/generateLogHistory';
import { buildCraving, buildWin } from '../../../test/factories/records';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { MS_PER_HOUR } from './calendar';
import { listLogDays } from './logDays';

function listDates(options) {
  return listLogDays({ kind: null, dayCount: 10, ...options }).map(day => day.date);
}

test('orders days and their entries newest first', () => {
  const logEntries = [2, 0.2, 0.1].map(daysAgo =>
    buildCraving({ at: getTimestampDaysAgo(daysAgo) }),
  );

  expect(listLogDays({ logEntries, kind: null, dayCount: 10 })).toEqual([
    { date: '2027-01-08', entries: [logEntries[2], logEntries[1]] },
    { date: '2027-01-06', entries: [logEntries[0]] },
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
  const entryArbitrary = fc.record({
    at: fc.nat(200).map(hourCount => NOW - hourCount * MS_PER_HOUR),
    utcOffsetMinutes: fc.constantFrom(-720, -300, 0, 345, 840),
  });
  const entriesArbitrary = fc.array(entryArbitrary, { minLength: 10, maxLength: 40 });

  fc.assert(
    fc.property(entriesArbitrary, fc.integer({ min: 1, max: 6 }), (entries, dayCount) => {
      const logEntries = entries.map(buildCraving).sort((first, second) => first.at - second.at);
      const allDays = listLogDays({ logEntries, kind: null, dayCount: Infinity });

      expect(listLogDays({ logEntries, kind: null, dayCount })).toEqual(allDays.slice(0, dayCount));
    }),
    PROPERTY_OPTIONS,
  );
});
