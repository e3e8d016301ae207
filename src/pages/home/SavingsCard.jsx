import { selectProfile } from '../../services/store/profileSlice';
import { useProgress, useProgressValue, useSavings } from '../../services/store/progressHooks';
import { useAppStore } from '../../services/store/StoreContext';
import { StatCard } from '../../shared/components/StatCard';
import { calculateYearlySavings } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';

export function SavingsCard() {
  const currency = useAppStore(state => selectProfile(state).currency);
  const { hasQuit } = useProgress();
  const savings = useSavings();
  const yearlySavings = useProgressValue(calculateYearlySavings);
  const { formatMoney, formatWholeMoney } = useFormatters();
  const yearlyText = formatWholeMoney(yearlySavings, currency);

  if (!hasQuit) {
    return <StatCard label="You’ll save" value={yearlyText} valueColor="amber" caption="a year" />;
  }
  return (
    <StatCard
      label="Saved so far"
      value={formatMoney(savings, currency)}
      valueColor="amber"
      caption={`${yearlyText} a year`}
    />
  );
}
