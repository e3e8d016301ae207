import { roundUpToMultiple } from '../../utils/numbers';
import { getSlipAmountLimits } from './slipLimits';

const PUFF_INCREMENT = 5;
const EVENING_FRACTION_OF_DAY = 0.25;

/** Lists `{ name, amount }` estimates of a slip in puffs, from the usage of a vape `profile`. */
export function listPuffPresets({ unit, baselineDaily, puffsPerUnit }) {
  const estimatePuffs = dayCount =>
    roundUpToMultiple(dayCount * baselineDaily * puffsPerUnit, PUFF_INCREMENT);
  const presets = [
    { name: 'few', amount: PUFF_INCREMENT },
    { name: 'evening', amount: estimatePuffs(EVENING_FRACTION_OF_DAY) },
    { name: 'day', amount: estimatePuffs(1) },
    ...(unit === 'device' ? [{ name: 'device', amount: puffsPerUnit }] : []),
  ];

  return presets
    .filter(preset => preset.amount <= getSlipAmountLimits('puff').maximum)
    .filter(preset => preset === presets.findLast(({ amount }) => amount === preset.amount));
}
