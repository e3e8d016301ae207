import { useNavigation } from '@react-navigation/native';

import { useIsPremium } from '../../../services/store/hooks/premiumHooks';
import { getUnlockedLevelCount } from '../../../shared/domain/games/mindClearLevels';

/** `openLevel(level)` is the only way into a Mind Clear level. A locked one opens the paywall. */
export function useOpenLevel() {
  const navigation = useNavigation();
  const unlockedLevelCount = getUnlockedLevelCount(useIsPremium());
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
