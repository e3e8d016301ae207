import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { selectProfile } from '../../services/store/profileSlice';
import { useProgress, useProgressValue } from '../../services/store/progressHooks';
import { useAppStore } from '../../services/store/StoreContext';
import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/ListRow';
import { DAYS_PER_WEEK } from '../../shared/domain/calendar';
import { calculateAmountAvoided } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';

const APPEARANCE_BY_NICOTINE_TYPE = {
  cigarette: { icon: CigaretteOff, suffix: 'not smoked' },
  vape: { icon: CloudOff, suffix: 'not vaped' },
  snus: { icon: CircleOff, suffix: 'not used' },
  pouch: { icon: CircleOff, suffix: 'not used' },
};

function isWeeklyUnit(unit) {
  return unit === 'device' || unit === 'ml';
}

/** Rounds down to whole units, or to tenths of a unit that is counted by the week. */
function getDisplayedAmount(records, now) {
  const stepsPerUnit = isWeeklyUnit(records.profile.unit) ? 10 : 1;
  return Math.floor(calculateAmountAvoided(records, now) * stepsPerUnit) / stepsPerUnit;
}

export function AmountAvoidedCard() {
  const { nicotineType, unit, baselineDaily } = useAppStore(selectProfile);
  const { hasQuit } = useProgress();
  const amount = useProgressValue(getDisplayedAmount);
  const { formatAmount, formatNumber } = useFormatters();

  if (!hasQuit) {
    return null;
  }

  const { icon, suffix } = APPEARANCE_BY_NICOTINE_TYPE[nicotineType];
  const baselineText = isWeeklyUnit(unit)
    ? `${formatNumber(baselineDaily * DAYS_PER_WEEK)} a week`
    : `${formatNumber(baselineDaily)} a day`;
  return (
    <Card accessible>
      <RowContent
        icon={icon}
        iconColor="blue"
        title={`${formatAmount(amount, unit)} ${suffix}`}
        description={`It used to be ${baselineText}`}
      />
    </Card>
  );
}
