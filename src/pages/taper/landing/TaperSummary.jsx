import { useAppStore } from '../../../services/store/StoreContext';
import { selectTaperRecords } from '../../../services/store/taperSlice';
import { Stat, StatGroup } from '../../../shared/components/StatGroup';
import { sumBy } from '../../../shared/domain/arrays';
import { countDaysBetween } from '../../../shared/domain/calendar';
import { calculateTaperSavings } from '../../../shared/domain/taperCosts';
import { UNIT_NAMES } from '../../../shared/format/numberFormatters';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** The totals of the current taper's plans, once the last one is completed. */
export function TaperSummary() {
  const records = useAppStore(selectTaperRecords);
  const { formatAmount, formatMoney, formatNumber } = useFormatters();
  const { profile, taperPlans } = records;
  const { unit, limits } = taperPlans[0];
  const dayCount = sumBy(taperPlans, plan => countDaysBetween(plan.startDate, plan.endDate));
  const savings = calculateTaperSavings(records, taperPlans.at(-1).endDate);

  return (
    <StatGroup>
      <Stat
        value={`${formatNumber(limits[0])} → 0`}
        label={`${UNIT_NAMES[unit].plural} a day`}
        accessibilityLabel={`From ${formatAmount(limits[0], unit)} a day to 0`}
        color="primary"
      />
      <Stat value={formatNumber(dayCount)} label="days" />
      {savings > 0 && (
        <Stat value={formatMoney(savings, profile.currency)} label="saved" color="amber" />
      )}
    </StatGroup>
  );
}
