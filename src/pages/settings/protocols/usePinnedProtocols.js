import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { listProtocols } from '../../../shared/content/protocols';
import { createProtocolCatalog } from '../../../shared/domain/sos/protocolSelection';

/** Returns the user's `pinnedProtocols`, in pinned order, and the `unpinnedProtocols`. */
export function usePinnedProtocols() {
  const { nicotineType, pinnedProtocolIds } = useAppStore(selectProfile);
  const { protocols, pinnedProtocols } = createProtocolCatalog(
    listProtocols(nicotineType),
    pinnedProtocolIds,
  );
  return {
    pinnedProtocols,
    unpinnedProtocols: protocols.filter(protocol => !pinnedProtocols.includes(protocol)),
  };
}
