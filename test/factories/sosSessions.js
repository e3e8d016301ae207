import { listProtocols } from '../../src/shared/content/protocols';
import { createProtocolCatalog } from '../../src/shared/domain/sos/protocolSelection';
import { attachStatistics } from '../../src/shared/domain/sos/protocolStatistics';
import { createRange } from '../../src/shared/utils/arrays';
import { getUtcOffsetMinutes, MS_PER_MINUTE } from '../../src/shared/utils/calendar';
import { NOW } from './time';

export function buildSosSession({ startedAt = NOW - 3 * MS_PER_MINUTE, ...overrides } = {}) {
  return {
    id: crypto.randomUUID(),
    protocolId: 'withdrawal-wave',
    startedAt,
    endedAt: startedAt + 3 * MS_PER_MINUTE,
    utcOffsetMinutes: getUtcOffsetMinutes(startedAt),
    before: 8,
    after: 3,
    triggerIds: [],
    outcome: 'passed',
    source: 'app',
    ...overrides,
  };
}

/** Builds sessions of `protocolId` from counts by outcome, such as `{ passed: 2, slipped: 1 }`. */
export function buildSosSessions(protocolId, countsByOutcome) {
  return Object.entries(countsByOutcome).flatMap(([outcome, count]) =>
    createRange(count).map(() => buildSosSession({ protocolId, outcome })),
  );
}

export function buildVapeCatalog({ sosSessions = [], pinnedProtocolIds = [] } = {}) {
  return createProtocolCatalog(
    attachStatistics(listProtocols('vape'), sosSessions),
    pinnedProtocolIds,
  );
}
