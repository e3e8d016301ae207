export const UNITS_BY_NICOTINE_TYPE = {
  cigarette: ['cigarette'],
  vape: ['device', 'ml', 'puff'],
  snus: ['portion'],
  pouch: ['pouch'],
};

export const NICOTINE_TYPES = Object.keys(UNITS_BY_NICOTINE_TYPE);
export const UNITS = Object.values(UNITS_BY_NICOTINE_TYPE).flat();

const ORAL_UNITS = ['portion', 'pouch'];

export const DEFAULT_PUFFS_PER_UNIT = { device: 600, ml: 300, puff: 1 };
export const DEFAULT_POUCHES_PER_CAN = 20;

/** The multiple to which a limit is rounded up, for each unit of a taper. */
export const DOSE_INCREMENTS = { ml: 0.1, puff: 1, pouch: 1 };

/** Returns the unit in which a slip is entered: puffs for every vape user. */
export function getSlipUnit(profile) {
  return profile.nicotineType === 'vape' ? 'puff' : profile.unit;
}

/**
 * Converts `amount` of `unit` to `profile.unit`. A portion equals a pouch. Any other product's
 * amount, left from before a change of nicotine type, has no conversion and counts as 0.
 */
export function convertToProfileUnit({ amount, unit }, profile) {
  if (unit === profile.unit || (ORAL_UNITS.includes(unit) && ORAL_UNITS.includes(profile.unit))) {
    return amount;
  }
  const isVapeAmount = unit in DEFAULT_PUFFS_PER_UNIT && profile.nicotineType === 'vape';
  return isVapeAmount ? (amount * DEFAULT_PUFFS_PER_UNIT[unit]) / profile.puffsPerUnit : 0;
}
