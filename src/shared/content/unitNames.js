/** Singular and plural names by unit. */
export const UNIT_NAMES = {
  cigarette: { singular: 'cigarette', plural: 'cigarettes' },
  device: { singular: 'device', plural: 'devices' },
  ml: { singular: 'ml', plural: 'ml' },
  puff: { singular: 'puff', plural: 'puffs' },
  portion: { singular: 'portion', plural: 'portions' },
  pouch: { singular: 'pouch', plural: 'pouches' },
};
