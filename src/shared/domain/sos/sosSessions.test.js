import { buildSosSession } from '../../../../test/factories/sosSessions';
import { NOW } from '../../../../test/factories/time';
import { listProtocols } from '../../content/protocols';
import { findRunningSession } from './sosSessions';

describe('findRunningSession', () => {
  const protocols = listProtocols('vape');
  const runningSession = buildSosSession({
    protocolId: 'just-one-hit',
    startedAt: NOW - 179_000,
    endedAt: null,
    outcome: 'abandoned',
  });

  test('returns a session with time left', () => {
    expect(findRunningSession({ sosSessions: [runningSession], protocols }, NOW)).toBe(
      runningSession,
    );
  });

  test.each([
    ['has no time left', { startedAt: NOW - 180_000 }],
    ['was closed', { endedAt: NOW - 1000 }],
    ['uses a protocol of another nicotine type', { protocolId: 'empty-mouth' }],
  ])('ignores a session that %s', (_, overrides) => {
    const sosSessions = [{ ...runningSession, ...overrides }];

    expect(findRunningSession({ sosSessions, protocols }, NOW)).toBeUndefined();
  });
});
