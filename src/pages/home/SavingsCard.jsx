import {
  useProgress,
  useProgressValue,
  useSavings,
} from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile, selectQuitAttempts } from '../../services/store/slices/profileSlice';
import { calculateYearlySavings } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useLifetimeTexts } from '../common/progress/useLifetimeTexts';
import { StatCard } from './StatCard';

export function SavingsCard() {
  const currency = useAppStore(state => selectProfile(state).currency);
  const { hasQuit } = useProgress();
  const savings = useSavings();
  const hasEarlierAttempts = useAppStore(state => selectQuitAttempts(state).length > 0);
  const { savingsText: lifetimeSavingsText } = useLifetimeTexts();
  const yearlySavings = useProgressValue(calculateYearlySavings);
  const { formatMoney, formatWholeMoney } = useFormatters();
  const yearlyText = formatWholeMoney(yearlySavings, currency);

  if (!hasQuit) {
    const caption = hasEarlierAttempts
      ? `a year, on top of ${lifetimeSavingsText} saved`
      : 'a year';
    return <StatCard label="You’ll save" value={yearlyText} valueColor="amber" caption={caption} />;
  }
  return (
    <StatCard
      label={hasEarlierAttempts ? 'Saved this time' : 'Saved so far'}
      value={formatMoney(savings, currency)}
      shortValue={formatWholeMoney(Math.floor(savings), currency)}
      valueColor="amber"
      caption={hasEarlierAttempts ? `${lifetimeSavingsText} in total` : `${yearlyText} a\u00A0year`}
    />
  );
}
