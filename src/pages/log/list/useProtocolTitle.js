import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../../services/store/slices/profileSlice';
import { listProtocols } from '../../../shared/content/protocols';

/** Returns undefined for a `protocolId` that only an earlier nicotine type has. */
export function useProtocolTitle(protocolId) {
  const nicotineType = useAppStore(selectNicotineType);
  return listProtocols(nicotineType).find(({ id }) => id === protocolId)?.title;
}
