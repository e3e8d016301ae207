import { useAttemptValue } from '../../../services/store/hooks/progressHooks';
import { calculateLifetimeTotals } from '../../../shared/domain/profile/quitAttempts';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** Formats a non-empty list of `{ amount, currency }`: "€5.00 + $27.86". */
export function formatSavings(savings, { formatMoney }) {
  const nonZeroSavings = savings.filter(({ amount }) => amount > 0);
  const displayedSavings = nonZeroSavings.length > 0 ? nonZeroSavings : [savings[0]];
  return displayedSavings.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
}

/** Returns a result of `calculateLifetimeTotals` as `{ bestStreakText, savingsText }`. */
export function formatLifetimeTotals({ bestStreakDays, savings }, formatters) {
  return {
    bestStreakText: formatters.formatCount(bestStreakDays, 'day'),
    savingsText: formatSavings(savings, formatters),
  };
}

export function useLifetimeTexts() {
  const formatters = useFormatters();

  return useAttemptValue((records, now) =>
    formatLifetimeTotals(calculateLifetimeTotals(records, now), formatters),
  );
}
