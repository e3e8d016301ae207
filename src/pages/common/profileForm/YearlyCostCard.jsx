import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { calculateYearlyCost } from '../../../shared/domain/savings';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { PreviewCard } from './PreviewCard';
import { AmountSchema, PriceSchema } from './profileFormSchemas';

const CostSchema = v.intersect([AmountSchema, PriceSchema]);

export function YearlyCostCard({ control }) {
  const { formatWholeMoney } = useFormatters();
  const { success, output } = v.safeParse(CostSchema, useWatch({ control }));

  if (!success) {
    return (
      <PreviewCard
        icon={PiggyBank}
        color="amber"
        label="Fill in the fields above to see what a year costs."
      />
    );
  }
  const costText = formatWholeMoney(calculateYearlyCost(output), output.currency);
  return (
    <PreviewCard icon={PiggyBank} color="amber" label="That is" value={`${costText} a year`} />
  );
}
