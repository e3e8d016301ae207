import { NICOTINE_TYPE_DETAILS } from '../../shared/content/nicotineTypes';
import { UNIT_NAMES } from '../../shared/content/unitNames';
import { AMOUNT_INPUTS, PRICE_INPUTS } from '../common/profileForm/unitInputs';

/** Names the unit only where the product's title does not: "Snus · 8 portions a day". */
export function describeUsage({ nicotineType, unit, baselineDaily }, formatters) {
  const { period } = AMOUNT_INPUTS[unit];
  const amount = baselineDaily * period.dayCount;
  const amountText =
    unit === nicotineType
      ? formatters.formatInputNumber(amount)
      : formatters.formatAmount(amount, unit);
  return `${NICOTINE_TYPE_DETAILS[nicotineType].title} · ${amountText}\u00A0a\u00A0${period.name}`;
}

export function describePrice({ unit, currency }, { packagePrice, packageSize }, { formatMoney }) {
  const basisName = packageSize === 1 ? UNIT_NAMES[unit].singular : PRICE_INPUTS[unit].packageName;
  return `${formatMoney(packagePrice, currency)} per ${basisName}`;
}
