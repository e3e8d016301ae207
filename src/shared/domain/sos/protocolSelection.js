import { MS_PER_DAY } from '../../utils/calendar';
import { listCravingEvents, sliceRecordsFrom } from '../insights/cravingEvents';
import { countTriggers } from '../log/triggers';
import { findBestProtocol, rankProtocols } from './protocolStatistics';

// A `catalog` is `{ protocols, pinnedProtocols }`: the result of `attachStatistics` in the order of
// `listProtocols`, and the pinned ones among them in pinned order.

export const RECENT_TRIGGER_DAYS = 14;

/** Builds a catalog. An ID in `pinnedProtocolIds` that `protocols` lacks is ignored. */
export function createProtocolCatalog(protocols, pinnedProtocolIds) {
  return {
    protocols,
    pinnedProtocols: pinnedProtocolIds.flatMap(id =>
      protocols.filter(protocol => protocol.id === id),
    ),
  };
}

/** Lists the pinned protocols, then the best one, then the rest. */
export function sortProtocolsForDisplay({ protocols, pinnedProtocols }) {
  const bestProtocol = findBestProtocol(protocols);
  return [...new Set([...pinnedProtocols, ...(bestProtocol ? [bestProtocol] : []), ...protocols])];
}

/** Lists the protocols for `triggerId`, best first: the pinned ones, then the others by rank. */
export function listProtocolsForTrigger({ protocols, pinnedProtocols }, triggerId) {
  return [...new Set([...pinnedProtocols, ...rankProtocols(protocols)])].filter(protocol =>
    protocol.triggerIds.includes(triggerId),
  );
}

/** Returns the result of `countTriggers` for the craving events of RECENT_TRIGGER_DAYS. */
export function countRecentTriggers(records, now) {
  const recentRecords = sliceRecordsFrom(records, now - RECENT_TRIGGER_DAYS * MS_PER_DAY);
  return countTriggers(listCravingEvents(recentRecords));
}

/** Chooses a protocol for a user who names none. A trigger that no protocol lists is skipped. */
export function chooseDefaultProtocol(catalog, triggerCounts) {
  const matches = triggerCounts.flatMap(({ triggerId }) =>
    listProtocolsForTrigger(catalog, triggerId),
  );
  return matches[0] ?? catalog.pinnedProtocols[0] ?? catalog.protocols[0];
}
