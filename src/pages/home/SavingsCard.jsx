import { useState } from 'react';

import {
  useAttemptValue,
  useProgress,
  useProgressValue,
  useSavings,
} from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile, selectQuitAttempts } from '../../services/store/slices/profileSlice';
import { calculateAttemptTaperSavings } from '../../shared/domain/profile/quitAttempts';
import { calculateYearlySavings } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useLifetimeTexts } from '../common/progress/useLifetimeTexts';
import { SavingsSheet } from './SavingsSheet';
import { StatCard } from './StatCard';

/** Returns the text props of the StatCard. */
function useSavingsTexts() {
  const { currency, method } = useAppStore(selectProfile);
  const { hasQuit } = useProgress();
  const savings = useSavings();
  const taperSavings = useAttemptValue(calculateAttemptTaperSavings);
  const hasEarlierAttempts = useAppStore(state => selectQuitAttempts(state).length > 0);
  const { savingsText: totalText } = useLifetimeTexts();
  const { formatMoney, formatWholeMoney } = useFormatters();
  const yearlyText = formatWholeMoney(useProgressValue(calculateYearlySavings), currency);
  const formatValues = amount => ({
    value: formatMoney(amount, currency),
    shortValue: formatWholeMoney(Math.floor(amount), currency),
  });

  if (!hasQuit && method === 'taper') {
    return {
      label: 'Saved by tapering',
      ...formatValues(taperSavings),
      caption: 'up to yesterday',
    };
  }
  if (!hasQuit) {
    const caption = hasEarlierAttempts ? `a year, on top of ${totalText} saved` : 'a year';
    return { label: 'You’ll save', value: yearlyText, caption };
  }
  if (hasEarlierAttempts || taperSavings > 0) {
    return { label: 'Since Day 0', ...formatValues(savings), caption: `${totalText} in total` };
  }
  return { label: 'Saved so far', ...formatValues(savings), caption: `${yearlyText} a\u00A0year` };
}

export function SavingsCard() {
  const texts = useSavingsTexts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <StatCard
        {...texts}
        valueColor="amber"
        accessibilityHint="Opens your savings"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SavingsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
