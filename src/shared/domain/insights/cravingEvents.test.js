import { buildCraving, buildSlip, buildWin } from '../../../../test/factories/logEntries';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { NOW } from '../../../../test/factories/time';
import { createRange } from '../../utils/arrays';
import { convertDateToEpochDay, MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/calendar';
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

describe('a logged craving and a session', () => {
  const craving = buildCraving({ at: NOW, triggerIds: ['stress'] });

  function buildLaterSession(minuteCount, overrides) {
    return buildSosSession({ startedAt: NOW + minuteCount * MS_PER_MINUTE, ...overrides });
  }

  test.each([
    [-11, 2],
    [-10, 1],
    [10, 1],
    [11, 2],
  ])('that starts %i minutes later have an event count of %i', (minuteCount, expectedCount) => {
    const sosSessions = [buildLaterSession(minuteCount)];

    expect(listCravingEvents({ logEntries: [craving], sosSessions })).toHaveLength(expectedCount);
  });

  test('name each of their triggers once', () => {
    const sosSessions = [buildLaterSession(1, { triggerIds: ['coffee', 'stress'] })];

    expect(listCravingEvents({ logEntries: [craving], sosSessions })).toMatchObject([
      { triggerIds: ['stress', 'coffee'] },
    ]);
  });

  test('are one slipped event if the session ends in a slip', () => {
    const session = buildLaterSession(9, { outcome: 'slipped' });
    const logEntries = [craving, buildSlip({ id: session.id, at: session.endedAt })];

    expect(listCravingEvents({ logEntries, sosSessions: [session] })).toMatchObject([
      { outcome: 'slipped' },
    ]);
  });

  test('are not merged with a second logged craving', () => {
    const logEntries = [craving, buildCraving({ at: NOW + 8 * MS_PER_MINUTE })];

    expect(listCravingEvents({ logEntries, sosSessions: [buildLaterSession(1)] })).toHaveLength(2);
  });
});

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

test.each([-720, 0, 840])(
  'sliceRecordsByDay keeps 72 hourly entries for 3 dates at offset %i',
  utcOffsetMinutes => {
    const hourlyEntries = createRange(240).map(index =>
      buildCraving({ at: Date.parse('2027-01-01') + index * MS_PER_HOUR, utcOffsetMinutes }),
    );

    const { logEntries } = sliceRecordsByDay(
      { logEntries: hourlyEntries, sosSessions: [] },
      convertDateToEpochDay('2027-01-04'),
      convertDateToEpochDay('2027-01-06'),
    );

    expect(logEntries).toHaveLength(72);
  },
);
