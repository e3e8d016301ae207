import { useAppStore } from '../../services/store/hooks/useAppStore';

/** Renders nothing while the store holds only the partial records of the launch. */
export function LoadGate({ children }) {
  const isPartial = useAppStore(state => state.loadStatus === 'partial');
  return isPartial ? null : children;
}
