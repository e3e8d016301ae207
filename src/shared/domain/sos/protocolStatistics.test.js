import {
  buildSosSession,
  buildSosSessions,
  buildVapeCatalog,
} from '../../../../test/factories/sosSessions';
import { calculateSessionStatistics, findBestProtocol, rankProtocols } from './protocolStatistics';

function buildProtocols(...sessionGroups) {
  return buildVapeCatalog({ sosSessions: sessionGroups.flat() }).protocols;
}

describe('calculateSessionStatistics', () => {
  test('counts an abandoned session separately', () => {
    const sessions = [
      buildSosSession({ outcome: 'passed', before: 8, after: 3 }),
      buildSosSession({ outcome: 'slipped', before: 7, after: 8 }),
      buildSosSession({ outcome: 'abandoned', before: 9, after: 1 }),
    ];

    expect(calculateSessionStatistics(sessions)).toEqual({
      passedCount: 1,
      completedCount: 2,
      abandonedCount: 1,
      successRate: 0.5,
      meanDrop: 2,
    });
  });

  test('requires both ratings for meanDrop', () => {
    const sessions = [
      buildSosSession({ before: 4, after: 0 }),
      buildSosSession({ before: 9, after: null }),
      buildSosSession({ before: null, after: 2 }),
    ];

    expect(calculateSessionStatistics(sessions).meanDrop).toBe(4);
  });

  test('returns null rates without sessions', () => {
    expect(calculateSessionStatistics([])).toMatchObject({ successRate: null, meanDrop: null });
  });
});

describe('rankProtocols', () => {
  test('ranks 7 of 8 above 1 of 1', () => {
    const protocols = buildProtocols(
      buildSosSessions('just-one-hit', { passed: 1 }),
      buildSosSessions('buy-urge', { passed: 7, slipped: 1 }),
    );

    expect(rankProtocols(protocols)[0].id).toBe('buy-urge');
  });

  test('ranks 0 of 1 below the untried protocols', () => {
    const protocols = buildProtocols(buildSosSessions('withdrawal-wave', { slipped: 1 }));

    expect(rankProtocols(protocols).at(-1).id).toBe('withdrawal-wave');
  });
});

describe('findBestProtocol', () => {
  test('returns the top-ranked protocol with 3 completed sessions', () => {
    const protocols = buildProtocols(
      buildSosSessions('withdrawal-wave', { passed: 2, slipped: 2 }),
      buildSosSessions('buy-urge', { passed: 2, slipped: 1 }),
    );

    expect(findBestProtocol(protocols).id).toBe('buy-urge');
  });

  test.each([
    ['only 2 sessions are completed', 'buy-urge', { passed: 2, abandoned: 3 }],
    ['no session passed', 'buy-urge', { slipped: 3 }],
    ['the sessions belong to another nicotine type', 'empty-mouth', { passed: 3 }],
  ])('returns undefined when %s', (description, protocolId, countsByOutcome) => {
    const protocols = buildProtocols(buildSosSessions(protocolId, countsByOutcome));

    expect(findBestProtocol(protocols)).toBeUndefined();
  });
});
