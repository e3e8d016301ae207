import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/RowContent';
import { calculateAmountAvoided } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { AMOUNT_INPUTS } from '../common/profileForm/unitInputs';

const APPEARANCE_BY_NICOTINE_TYPE = {
  cigarette: { icon: CigaretteOff, suffix: 'not smoked' },
  vape: { icon: CloudOff, suffix: 'avoided' },
  snus: { icon: CircleOff, suffix: 'not used' },
  pouch: { icon: CircleOff, suffix: 'not used' },
};

/** Returns `{ amount, unit }` in whole units. Less than one device is counted in puffs. */
function getDisplayedAmount(records, now) {
  const { unit, puffsPerUnit } = records.profile;
  const amount = calculateAmountAvoided(records, now);
  if (unit === 'device' && amount < 1) {
    return { amount: Math.floor(amount * puffsPerUnit), unit: 'puff' };
  }
  return { amount: Math.floor(amount), unit };
}

export function AmountAvoidedCard() {
  const { nicotineType, unit, baselineDaily } = useAppStore(selectProfile);
  const avoided = useProgressValue(getDisplayedAmount);
  const { formatAmount } = useFormatters();

  if (avoided.amount === 0) {
    return null;
  }

  const { icon, suffix } = APPEARANCE_BY_NICOTINE_TYPE[nicotineType];
  const { period } = AMOUNT_INPUTS[unit];
  const baselineText = `${formatAmount(baselineDaily * period.dayCount, unit)} a ${period.name}`;
  return (
    <Card accessible>
      <RowContent
        icon={icon}
        iconColor="blue"
        title={`${formatAmount(avoided.amount, avoided.unit)} ${suffix}`}
        description={`Based on ${baselineText}`}
      />
    </Card>
  );
}
