import { NICOTINE_TYPE_DETAILS } from '../../shared/content/nicotineTypes';
import { UNIT_NAMES } from '../../shared/content/unitNames';
import { AMOUNT_INPUTS, PRICE_INPUTS } from '../common/profileForm/unitInputs';

/** Names the unit only where the product's title does not: "Snus · 8 portions a day". */
export function describeUsage({ nicotineType, unit, baselineDaily }, { formatNumber }) {
  const { period } = AMOUNT_INPUTS[unit];
  // formatAmount would round a quarter of a device to 0.3.
  const countText = formatNumber(baselineDaily * period.dayCount, 2);
  const unitName = UNIT_NAMES[unit][countText === formatNumber(1) ? 'singular' : 'plural'];
  const amountText = unit === nicotineType ? countText : `${countText} ${unitName}`;
  return `${NICOTINE_TYPE_DETAILS[nicotineType].title} · ${amountText}\u00A0a\u00A0${period.name}`;
}

export function describePrice({ unit, currency }, { packagePrice, packageSize }, { formatMoney }) {
  const basisName = packageSize === 1 ? UNIT_NAMES[unit].singular : PRICE_INPUTS[unit].packageName;
  return `${formatMoney(packagePrice, currency)} per ${basisName}`;
}
