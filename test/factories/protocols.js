import { listProtocols } from '../../src/shared/content/protocols';
import { createProtocolCatalog } from '../../src/shared/domain/sos/protocolSelection';
import { attachStatistics } from '../../src/shared/domain/sos/protocolStatistics';
import { createRange } from '../../src/shared/utils/arrays';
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
