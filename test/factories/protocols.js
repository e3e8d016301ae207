import { listProtocols } from '../../src/shared/content/protocols';
import { createRange } from '../../src/shared/domain/arrays';
import { createProtocolCatalog } from '../../src/shared/domain/protocolSelection';
import { attachStatistics } from '../../src/shared/domain/protocolStatistics';
import { buildSosSession } from './records';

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
