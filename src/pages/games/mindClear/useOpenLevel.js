import { useNavigation } from '@react-navigation/native';

import { useIsPremium } from '../../../services/store/premiumHooks';
import { FREE_LEVEL_COUNT, LEVEL_COUNT } from '../../../shared/domain/games/mindClearLevels';

/** `openLevel(level)` is the only way into a Mind Clear level. A locked one opens the paywall. */
export function useOpenLevel() {
  const navigation = useNavigation();
  const unlockedLevelCount = useIsPremium() ? LEVEL_COUNT : FREE_LEVEL_COUNT;
  const isLevelLocked = level => level > unlockedLevelCount;

  function openLevel(level) {
    if (isLevelLocked(level)) {
      navigation.navigate('Paywall');
    } else {
      navigation.navigate('MindClear', { level });
    }
  }

  return { openLevel, isLevelLocked, unlockedLevelCount };
}
