import { useProgressValue } from '../../services/store/progressHooks';
import { calculateLifetimeTotals } from '../../shared/domain/quitAttempts';
import { useFormatters } from '../../shared/hooks/useFormatters';

/** Returns the result of `calculateLifetimeTotals` as `{ bestStreakText, savingsText }`. */
export function useLifetimeTexts() {
  const { formatCount, formatMoney } = useFormatters();

  return useProgressValue((records, now) => {
    const { bestStreakDays, savings } = calculateLifetimeTotals(records, now);
    return {
      bestStreakText: formatCount(bestStreakDays, 'day'),
      savingsText: savings.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + '),
    };
  });
}
