import ArrowUp from 'lucide-react-native/icons/arrow-up';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { memo } from 'react';

import { DOSE_FRACTION_DIGITS } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, sizes } from '../../../shared/theme';
import { useDoseSheet } from '../../common/taper/useDoseSheet';
import { RingBadge } from './ItemBadges';
import { ItemRow } from './ItemRow';

/** The total of `day`, an item of `listDoseTotals`. */
export const DoseRow = memo(function DoseRow({ day, isLast }) {
  const { planned, actual, overLimit, unit } = day;
  const { editDay, doseSheet } = useDoseSheet(unit);
  const { formatAmount, formatNumber } = useFormatters();
  const [Icon, color] = overLimit ? [ArrowUp, 'amber'] : [TrendingDown, 'primary'];

  return (
    <>
      <ItemRow
        badge={
          <RingBadge fraction={actual < planned ? actual / planned : 1} color={color}>
            <Icon size={sizes.smallIcon} color={colors[color]} />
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
