import { useAttemptValue } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTaperRecords } from '../../../services/store/slices/taperSlice';
import { Stat, StatGroup } from '../../../shared/components/StatGroup';
import { calculateAttemptTaperSavings } from '../../../shared/domain/profile/quitAttempts';
import { listEndedTaperDays } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** The totals of the current taper's plans, once the last one has ended. */
export function TaperSummary() {
  const records = useAppStore(selectTaperRecords);
  const { formatAmount, formatMoney, formatNumber } = useFormatters();
  const { profile, taperPlans } = records;
  const { unit, limits } = taperPlans[0];
  const days = listEndedTaperDays(records);
  const finalLimit = taperPlans.at(-1).status === 'abandoned' ? days[0].planned : 0;
  // 0 for the taper of a closed attempt, whose baseline and prices the profile may no longer have.
  const savings = useAttemptValue(calculateAttemptTaperSavings);

  return (
    <StatGroup>
      <Stat
        value={`${formatNumber(limits[0])} → ${formatNumber(finalLimit)}`}
        label="daily limit"
        accessibilityLabel={`Daily limit from ${formatAmount(limits[0], unit)} to ${formatNumber(finalLimit)}`}
        color="primary"
      />
      <Stat value={formatNumber(days.length)} label={days.length === 1 ? 'day' : 'days'} />
      {savings > 0 && (
        <Stat value={formatMoney(savings, profile.currency)} label="saved" color="amber" />
      )}
    </StatGroup>
  );
}
