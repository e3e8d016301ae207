import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectLogEntries } from '../../services/store/slices/logSlice';
import { selectProtocolCatalog, selectSosSessions } from '../../services/store/slices/sosSlice';
import { countRecentTriggers } from '../../shared/domain/sos/protocolSelection';
import { suggestAdjustment } from '../../shared/domain/sos/slipAdjustment';
import { useServices } from '../../shared/hooks/useServices';

/** Returns the result of `suggestAdjustment`, and a function that applies it. */
export function useAdjustment(slipEntryId, slipTriggerIds) {
  const { clock } = useServices();
  const catalog = useAppStore(selectProtocolCatalog);
  const logEntries = useAppStore(selectLogEntries);
  const sosSessions = useAppStore(selectSosSessions);
  const pinProtocols = useAppStore(state => state.pinProtocols);
  // Fixed at mount, so that applying the adjustment does not display the next one during the exit.
  const [initialCatalog] = useState(catalog);

  const triggerCounts = countRecentTriggers({ logEntries, sosSessions }, clock.getTimestamp());
  // A slip from SOS has the ID of its session.
  const sessionProtocolId = sosSessions.findLast(({ id }) => id === slipEntryId)?.protocolId;
  const adjustment = suggestAdjustment({
    catalog: initialCatalog,
    slipTriggerIds,
    sessionProtocolId,
    triggerCounts,
  });
  const { precedingProtocol, protocol } = adjustment;

  return {
    adjustment,
    applyAdjustment: () =>
      pinProtocols(precedingProtocol ? [precedingProtocol.id, protocol.id] : [protocol.id]),
  };
}
