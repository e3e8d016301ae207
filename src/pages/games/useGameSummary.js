import { selectGameSummary } from '../../services/store/gameSlice';
import { useAppStore } from '../../services/store/StoreContext';

export function useGameSummary(game) {
  return useAppStore(state => selectGameSummary(state, game));
}
