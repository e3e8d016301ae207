import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/RowContent';
import { calculateRequiredSupply } from '../../shared/domain/taperCosts';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { PRICE_INPUTS } from '../common/profileForm/unitInputs';

function describeSupply({ packageCount, packageName, sizeText }) {
  if (packageCount === 0) {
    return { title: 'Nothing more to buy', description: 'Day 0 is tomorrow.' };
  }
  if (packageCount === 1) {
    return {
      title: `One last ${packageName}`,
      description: `One ${packageName} of ${sizeText} covers the rest of your plan.`,
    };
  }
  return {
    title: `${packageCount} ${packageName}s to reach Day 0`,
    description: `At ${sizeText} each, including any you already have. Make those your last.`,
  };
}

export function SupplyCard({ taper: { plan, currentDay, records } }) {
  const { formatAmount } = useFormatters();
  const { packageCount, packageSize } = calculateRequiredSupply(records, currentDay.date);
  const text = describeSupply({
    packageCount,
    packageName: PRICE_INPUTS[plan.unit].packageName,
    sizeText: formatAmount(packageSize, plan.unit),
  });

  return (
    <Card accessible>
      <RowContent icon={ShoppingBag} iconColor="amber" {...text} />
    </Card>
  );
}
