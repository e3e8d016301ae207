/** Names by `Profile.method`. */
export const METHOD_NAMES = { cold: 'Cold turkey', taper: 'Taper' };
