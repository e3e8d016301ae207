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

/**
 * Suggests a pin that changes the pinned protocols of `catalog` after a slip. Returns:
 * - `protocol`, the one to pin;
 * - `precedingProtocol`, the pinned protocol that stays first, or null if `protocol` goes first;
 * - `triggerId`, the trigger that `protocol` answers, or null if it is a general suggestion;
 * - `triggerCount`, the count of that trigger in `triggerCounts`.
 */
export function suggestAdjustment({ catalog, slipTriggerIds, triggerCounts }) {
  const getCount = id => triggerCounts.find(({ triggerId }) => triggerId === id)?.count ?? 0;
  const candidates = listCandidates(catalog, [
    ...[...slipTriggerIds].sort((first, second) => getCount(second) - getCount(first)),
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
