import TrendingDown from 'lucide-react-native/icons/trending-down';
import { memo } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTaperRecords } from '../../../services/store/slices/taperSlice';
import { DOSE_FRACTION_DIGITS } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, sizes } from '../../../shared/theme';
import { useDoseSheet } from '../../common/taper/useDoseSheet';
import { RingBadge } from './ItemBadges';
import { ItemRow } from './ItemRow';

const selectDoseUnit = state => selectTaperRecords(state).taperPlans.at(-1)?.unit;

/** The total of `day`, a logged item of `listTaperDays`. */
export const DoseRow = memo(function DoseRow({ day, isLast }) {
  const { planned, actual, overLimit } = day;
  const unit = useAppStore(selectDoseUnit);
  const { editDay, doseSheet } = useDoseSheet(unit);
  const { formatAmount, formatNumber } = useFormatters();
  const color = overLimit ? 'amber' : 'primary';

  return (
    <>
      <ItemRow
        badge={
          <RingBadge fraction={actual < planned ? actual / planned : 1} color={color}>
            <TrendingDown size={sizes.smallIcon} color={colors[color]} />
          </RingBadge>
        }
        title={`${formatNumber(actual, DOSE_FRACTION_DIGITS)} of ${formatAmount(planned, unit)}`}
        timeText="Day total"
        description={overLimit ? 'Above plan' : 'Within plan'}
        isLast={isLast}
        accessibilityHint="Edit or delete this total"
        onPress={() => editDay(day)}
      />
      {doseSheet}
    </>
  );
});
