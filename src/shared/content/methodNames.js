export const METHOD_NAMES = { coldTurkey: 'Cold turkey', taper: 'Taper' };
