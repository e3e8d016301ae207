import { listProtocolsForTrigger } from './protocolSelection';

/** Lists `{ protocol, triggerId }`: matches for `triggerIds` in order, then every protocol. */
function listCandidates(catalog, triggerIds) {
  return [
    ...triggerIds.flatMap(triggerId =>
      listProtocolsForTrigger(catalog, triggerId).map(protocol => ({ protocol, triggerId })),
    ),
    ...catalog.protocols.map(protocol => ({ protocol, triggerId: null })),
  ];
}

/** The first protocol of `catalog` is for any craving, so running it implies no trigger. */
function listImpliedTriggerIds(catalog, protocolId) {
  return catalog.protocols.slice(1).find(({ id }) => id === protocolId)?.triggerIds ?? [];
}

/**
 * Suggests a pin that changes the pinned protocols of `catalog` after a slip. `sessionProtocolId`
 * is the protocol of the SOS session that ended in the slip, if any. Returns:
 * - `protocol`, the one to pin;
 * - `precedingProtocol`, the pinned protocol that stays first, or null if `protocol` goes first;
 * - `triggerId`, the trigger that `protocol` answers, or null if it is a general suggestion;
 * - `triggerCount`, the count of that trigger in `triggerCounts`.
 */
export function suggestAdjustment({ catalog, slipTriggerIds, sessionProtocolId, triggerCounts }) {
  const getCount = id => triggerCounts.find(({ triggerId }) => triggerId === id)?.count ?? 0;
  const sortByCount = ids => [...ids].sort((first, second) => getCount(second) - getCount(first));
  const candidates = listCandidates(catalog, [
    ...sortByCount(slipTriggerIds),
    ...sortByCount(listImpliedTriggerIds(catalog, sessionProtocolId)),
    ...triggerCounts.map(({ triggerId }) => triggerId),
  ]);
  const [firstPinned = null, secondPinned] = catalog.pinnedProtocols;

  // Only a match for the slip's own trigger displaces the protocol that is pinned first.
  const [bestCandidate] = candidates;
  const displacesFirstPinned =
    slipTriggerIds.includes(bestCandidate.triggerId) && bestCandidate.protocol !== firstPinned;
  const { protocol, triggerId } = displacesFirstPinned
    ? bestCandidate
    : candidates.find(candidate => ![firstPinned, secondPinned].includes(candidate.protocol));

  return {
    protocol,
    precedingProtocol: displacesFirstPinned ? null : firstPinned,
    triggerId,
    triggerCount: getCount(triggerId),
  };
}
