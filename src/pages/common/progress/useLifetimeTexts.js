import { useAttemptValue } from '../../../services/store/hooks/progressHooks';
import { calculateLifetimeTotals } from '../../../shared/domain/profile/quitAttempts';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** Returns a result of `calculateLifetimeTotals` as `{ bestStreakText, savingsText }`. */
export function formatLifetimeTotals({ bestStreakDays, savings }, { formatCount, formatMoney }) {
  const nonZeroSavings = savings.filter(({ amount }) => amount > 0);
  const displayedSavings = nonZeroSavings.length > 0 ? nonZeroSavings : [savings[0]];
  return {
    bestStreakText: formatCount(bestStreakDays, 'day'),
    savingsText: displayedSavings
      .map(({ amount, currency }) => formatMoney(amount, currency))
      .join(' + '),
  };
}

export function useLifetimeTexts() {
  const formatters = useFormatters();

  return useAttemptValue((records, now) =>
    formatLifetimeTotals(calculateLifetimeTotals(records, now), formatters),
  );
}
