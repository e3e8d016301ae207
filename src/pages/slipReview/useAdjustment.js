import { useState } from 'react';

import { selectLogEntries } from '../../services/store/logSlice';
import { selectProtocolCatalog, selectSosSessions } from '../../services/store/sosSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { countRecentTriggers } from '../../shared/domain/protocolSelection';
import { suggestAdjustment } from '../../shared/domain/slipAdjustment';
import { useServices } from '../../shared/hooks/useServices';

/** Returns the result of `suggestAdjustment`, and a function that applies it. */
export function useAdjustment(slipTriggerIds) {
  const { clock } = useServices();
  const catalog = useAppStore(selectProtocolCatalog);
  const logEntries = useAppStore(selectLogEntries);
  const sosSessions = useAppStore(selectSosSessions);
  const pinProtocols = useAppStore(state => state.pinProtocols);
  // Fixed at mount, so that applying the adjustment does not display the next one during the exit.
  const [initialCatalog] = useState(catalog);

  const triggerCounts = countRecentTriggers({ logEntries, sosSessions }, clock.getTimestamp());
  const adjustment = suggestAdjustment({ catalog: initialCatalog, slipTriggerIds, triggerCounts });
  const { precedingProtocol, protocol } = adjustment;

  return {
    adjustment,
    applyAdjustment: () =>
      pinProtocols(precedingProtocol ? [precedingProtocol.id, protocol.id] : [protocol.id]),
  };
}
