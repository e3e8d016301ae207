import { DEFAULT_POUCHES_PER_CAN } from '../../../shared/domain/profile/units';
import { DAYS_PER_WEEK } from '../../../shared/utils/calendar';

const DAY = { name: 'day', dayCount: 1 };
const WEEK = { name: 'week', dayCount: DAYS_PER_WEEK };

/** How the amount of each unit is entered. */
export const AMOUNT_INPUTS = {
  cigarette: {
    label: 'Cigarettes a day',
    hint: 'For one every other day, enter 0.5.',
    period: DAY,
    maximum: 200,
    presets: [5, 10, 15, 20, 30],
  },
  device: {
    label: 'Devices a week',
    hint: 'Count each disposable or pod as one device.',
    period: WEEK,
    maximum: 50,
    presets: [0.5, 1, 2, 4, 7],
  },
  ml: {
    label: 'Milliliters a week',
    hint: 'A small refill bottle holds 10 ml.',
    period: WEEK,
    maximum: 500,
    presets: [5, 10, 20, 30, 60],
  },
  puff: {
    label: 'Puffs a day',
    hint: 'A small disposable holds about 600 puffs.',
    period: DAY,
    maximum: 5000,
    presets: [50, 100, 200, 400],
  },
  portion: {
    label: 'Portions a day',
    hint: 'A pinch of loose snus is one portion.',
    period: DAY,
    maximum: 100,
    presets: [4, 8, 12, 16, 24],
  },
  pouch: {
    label: 'Pouches a day',
    hint: 'Count every pouch, whatever its strength.',
    period: DAY,
    maximum: 100,
    presets: [5, 8, 10, 15, 20],
  },
};

/** The editable conversion to puffs, for the units that need one. */
export const PUFF_CONVERSION_INPUTS = {
  device: { label: 'Puffs per device', maximum: 100_000 },
  ml: { label: 'Puffs per ml', maximum: 2000 },
};

/**
 * How each unit is bought. `priceBases` lists what a price can be for, default first: a 'package'
 * of `defaultSize` units or a 'single' unit.
 */
export const PRICE_INPUTS = {
  cigarette: {
    packageName: 'pack',
    sizeLabel: 'Cigarettes per pack',
    defaultSize: 20,
    maximumSize: 500,
    priceBases: ['package', 'single'],
  },
  device: {
    packageName: 'pack',
    sizeLabel: 'Devices per pack',
    defaultSize: 2,
    maximumSize: 50,
    priceBases: ['single', 'package'],
  },
  ml: {
    packageName: 'bottle',
    sizeLabel: 'Bottle size (ml)',
    defaultSize: 10,
    maximumSize: 1000,
    priceBases: ['package'],
  },
  puff: {
    packageName: 'device',
    sizeLabel: 'Puffs per device',
    defaultSize: 600,
    maximumSize: 100_000,
    priceBases: ['package'],
  },
  portion: {
    packageName: 'can',
    sizeLabel: 'Portions per can',
    defaultSize: 24,
    maximumSize: 500,
    priceBases: ['package', 'single'],
  },
  pouch: {
    packageName: 'can',
    sizeLabel: 'Pouches per can',
    defaultSize: DEFAULT_POUCHES_PER_CAN,
    maximumSize: 500,
    priceBases: ['package', 'single'],
  },
};
