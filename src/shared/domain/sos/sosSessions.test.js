import { buildSosSession } from '../../../../test/factories/sosSessions';
import { NOW } from '../../../../test/factories/time';
import { listProtocols } from '../../content/protocols';
import { findResumableSession } from './sosSessions';

describe('findResumableSession', () => {
  const protocols = listProtocols('vape');
  const resumableSession = buildSosSession({
    protocolId: 'just-one-hit',
    startedAt: NOW - 179_000,
    endedAt: null,
    outcome: 'abandoned',
  });

  test('returns a session with time left', () => {
    expect(findResumableSession({ sosSessions: [resumableSession], protocols }, NOW)).toBe(
      resumableSession,
    );
  });

  test.each([
    ['finished its steps 5 minutes ago', { startedAt: NOW - 480_000 }],
    ['was closed', { endedAt: NOW - 1000 }],
    ['uses a protocol of another nicotine type', { protocolId: 'empty-mouth' }],
  ])('ignores a session that %s', (description, overrides) => {
    const sosSessions = [{ ...resumableSession, ...overrides }];

    expect(findResumableSession({ sosSessions, protocols }, NOW)).toBeUndefined();
  });
});
