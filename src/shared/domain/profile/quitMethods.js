const TAPER_NICOTINE_TYPES = ['vape', 'pouch'];

export const MIN_TAPER_DAYS = 7;
export const MAX_TAPER_DAYS = 180;

export function isTaperAvailable(nicotineType) {
  return TAPER_NICOTINE_TYPES.includes(nicotineType);
}
