import { buildCraving, buildSlip } from '../../../../test/factories/logEntries';
import {
  buildSosSession,
  buildSosSessions,
  buildVapeCatalog,
} from '../../../../test/factories/sosSessions';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import {
  chooseDefaultProtocol,
  countRecentTriggers,
  sortProtocolsForDisplay,
} from './protocolSelection';

test('sortProtocolsForDisplay lists the pinned protocols, then the best, then the rest', () => {
  const catalog = buildVapeCatalog({
    pinnedProtocolIds: ['driving', 'morning'],
    sosSessions: buildSosSessions('buy-urge', { passed: 3 }),
  });

  const ids = sortProtocolsForDisplay(catalog).map(protocol => protocol.id);

  expect(ids.slice(0, 4)).toEqual(['driving', 'morning', 'buy-urge', 'withdrawal-wave']);
});

describe('countRecentTriggers', () => {
  test('excludes events older than 14 days', () => {
    const logEntries = [
      buildCraving({ at: getTimestampDaysAgo(14.1), triggerIds: ['stress'] }),
      buildCraving({ at: getTimestampDaysAgo(13.9), triggerIds: ['coffee'] }),
    ];
    const sosSessions = [
      buildSosSession({ startedAt: getTimestampDaysAgo(15), triggerIds: ['stress'] }),
    ];

    expect(countRecentTriggers({ logEntries, sosSessions }, NOW)).toEqual([
      { triggerId: 'coffee', count: 1 },
    ]);
  });

  test('adds the triggers of sessions to those of entries', () => {
    const logEntries = [buildCraving({ at: getTimestampDaysAgo(1), triggerIds: ['stress'] })];
    const sosSessions = [buildSosSession({ triggerIds: ['stress'] })];

    expect(countRecentTriggers({ logEntries, sosSessions }, NOW)[0].count).toBe(2);
  });

  test('counts a slipped session and its slip entry once', () => {
    const logEntries = [buildSlip({ id: 'session-1', triggerIds: ['stress'] })];
    const sosSessions = [buildSosSession({ id: 'session-1', triggerIds: ['stress'] })];

    expect(countRecentTriggers({ logEntries, sosSessions }, NOW)[0].count).toBe(1);
  });
});

describe('chooseDefaultProtocol', () => {
  // Both just-one-hit and night-out list this trigger.
  const SHARED_TRIGGER_COUNTS = [{ triggerId: 'friends-vaping', count: 2 }];

  test('prefers a match for the most frequent trigger to an unrelated pinned protocol', () => {
    const catalog = buildVapeCatalog({ pinnedProtocolIds: ['stress-spike'] });
    const triggerCounts = [
      { triggerId: 'store', count: 3 },
      { triggerId: 'stress', count: 2 },
    ];

    expect(chooseDefaultProtocol(catalog, triggerCounts).id).toBe('buy-urge');
  });

  test('prefers the best-ranked match', () => {
    const catalog = buildVapeCatalog({ sosSessions: buildSosSessions('night-out', { passed: 1 }) });

    expect(chooseDefaultProtocol(catalog, SHARED_TRIGGER_COUNTS).id).toBe('night-out');
  });

  test('prefers a pinned match to the best-ranked match', () => {
    const catalog = buildVapeCatalog({
      pinnedProtocolIds: ['night-out'],
      sosSessions: buildSosSessions('just-one-hit', { passed: 5 }),
    });

    expect(chooseDefaultProtocol(catalog, SHARED_TRIGGER_COUNTS).id).toBe('night-out');
  });

  test('skips a custom trigger', () => {
    const triggerCounts = [
      { triggerId: 'custom-1', count: 9 },
      { triggerId: 'stress', count: 1 },
    ];

    expect(chooseDefaultProtocol(buildVapeCatalog(), triggerCounts).id).toBe('stress-spike');
  });

  test.each([
    { pinnedProtocolIds: ['morning', 'buy-urge'], expectedId: 'morning' },
    { pinnedProtocolIds: [], expectedId: 'withdrawal-wave' },
    { pinnedProtocolIds: ['empty-mouth'], expectedId: 'withdrawal-wave' },
  ])(
    'without history, chooses $expectedId for pins $pinnedProtocolIds',
    ({ pinnedProtocolIds, expectedId }) => {
      expect(chooseDefaultProtocol(buildVapeCatalog({ pinnedProtocolIds }), []).id).toBe(
        expectedId,
      );
    },
  );
});
