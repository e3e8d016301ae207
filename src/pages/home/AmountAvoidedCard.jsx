import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { selectProfile } from '../../services/store/profileSlice';
import { useProgress, useProgressValue } from '../../services/store/progressHooks';
import { useAppStore } from '../../services/store/StoreContext';
import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/ListRow';
import { calculateAmountAvoided } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { AMOUNT_INPUTS } from '../common/profileForm/unitInputs';

const APPEARANCE_BY_NICOTINE_TYPE = {
  cigarette: { icon: CigaretteOff, suffix: 'not smoked' },
  vape: { icon: CloudOff, suffix: 'not vaped' },
  snus: { icon: CircleOff, suffix: 'not used' },
  pouch: { icon: CircleOff, suffix: 'not used' },
};

/** Rounds down to whole units, or to tenths of a unit that is counted by the week. */
function getDisplayedAmount(records, now) {
  const stepsPerUnit = AMOUNT_INPUTS[records.profile.unit].period.dayCount > 1 ? 10 : 1;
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
  const { period } = AMOUNT_INPUTS[unit];
  const baselineText = `${formatNumber(baselineDaily * period.dayCount)} a ${period.name}`;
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
