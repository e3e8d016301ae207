import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { UNIT_NAMES } from '../../../shared/content/unitNames';
import { calculateYearlyCost } from '../../../shared/domain/savings';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { DAYS_PER_YEAR } from '../../../shared/utils/calendar';
import { CoinsDrawing } from './drawings/CoinsDrawing';
import { ProductDrawing } from './drawings/ProductDrawing';
import { PreviewCard } from './PreviewCard';
import { AmountSchema, PriceSchema } from './profileFormSchemas';

const CostSchema = v.intersect([AmountSchema, PriceSchema]);

export function YearlyAmountCard({ form }) {
  const { formatNumber } = useFormatters();
  const values = useWatch({ control: form.control });
  const { success, output } = v.safeParse(AmountSchema, values);

  return (
    <PreviewCard
      overline="You leave behind"
      value={success ? formatNumber(output.baselineDaily * DAYS_PER_YEAR, 0) : undefined}
      caption={`${UNIT_NAMES[values.unit].plural} a year`}
      color="primary"
      drawing={<ProductDrawing nicotineType={values.nicotineType} />}
    />
  );
}

export function YearlyCostCard({ form }) {
  const { formatWholeMoney } = useFormatters();
  const { success, output } = v.safeParse(CostSchema, useWatch({ control: form.control }));

  return (
    <PreviewCard
      overline="You get to keep"
      value={success ? formatWholeMoney(calculateYearlyCost(output), output.currency) : undefined}
      caption="a year"
      color="amber"
      drawing={<CoinsDrawing />}
    />
  );
}
