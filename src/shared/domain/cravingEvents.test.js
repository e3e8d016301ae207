import {
  buildCraving,
  buildSlip,
  buildSosSession,
  buildWin,
} from '../../../test/factories/records';
import { NOW } from '../../../test/factories/time';
import { convertDateToEpochDay, MS_PER_MINUTE } from './calendar';
import { listCravingEvents, sliceRecordsByDay } from './cravingEvents';

const TOKYO_CRAVING = buildCraving({
  at: Date.parse('2027-01-07T01:30+09:00'),
  utcOffsetMinutes: 540,
});

test('a win is not an event', () => {
  expect(listCravingEvents({ logEntries: [buildWin()], sosSessions: [] })).toEqual([]);
});

test('a slipped session and its slip entry are one event', () => {
  const session = buildSosSession({ outcome: 'slipped', before: 9 });
  const slip = buildSlip({ id: session.id, triggerIds: ['alcohol'] });

  expect(listCravingEvents({ logEntries: [slip], sosSessions: [session] })).toMatchObject([
    { outcome: 'slipped', intensity: 9, triggerIds: ['alcohol'] },
  ]);
});

test.each([
  [10, 1],
  [11, 2],
])(
  'an abandoned session and another %i minutes later have an event count of %i',
  (minuteCount, expectedCount) => {
    const sosSessions = [
      buildSosSession({ startedAt: NOW - minuteCount * MS_PER_MINUTE, outcome: 'abandoned' }),
      buildSosSession({ startedAt: NOW }),
    ];

    expect(listCravingEvents({ logEntries: [], sosSessions })).toHaveLength(expectedCount);
  },
);

test('hour follows the UTC offset of the record', () => {
  expect(listCravingEvents({ logEntries: [TOKYO_CRAVING], sosSessions: [] })[0].hour).toBe(1);
});

test.each([
  ['2027-01-06', 0],
  ['2027-01-07', 1],
])('sliceRecordsByDay for %s follows the UTC offset of the record', (date, expectedCount) => {
  const epochDay = convertDateToEpochDay(date);

  const { logEntries } = sliceRecordsByDay(
    { logEntries: [TOKYO_CRAVING], sosSessions: [] },
    epochDay,
    epochDay,
  );

  expect(logEntries).toHaveLength(expectedCount);
});
