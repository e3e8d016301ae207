import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectGameSummary } from '../../services/store/slices/gameSlice';

export function useGameSummary(game) {
  return useAppStore(state => selectGameSummary(state, game));
}
