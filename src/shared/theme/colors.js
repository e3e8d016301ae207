export const colors = {
  background: '#090C20',
  tabBar: '#0E122C',
  surface: '#141936',
  surfaceRaised: '#1E2449',
  track: '#2A3060',
  border: 'rgba(255, 255, 255, 0.07)',
  outline: '#6B74A8',
  overlay: 'rgba(255, 255, 255, 0.1)',
  progressTrack: 'rgba(255, 255, 255, 0.16)',
  ratingTint: '#7A6BE8',
  // The contrast against `surface` is 3:1.
  chartBar: '#5A62BE',
  scrim: 'rgba(3, 5, 16, 0.72)',
  transparent: 'transparent',

  text: '#F4F6FF',
  textSecondary: '#A3ABD1',
  textPlaceholder: '#8B94C0',
  textOnGradient: '#D9D2FF',
  textOnPrimary: '#06231F',
  textOnSos: '#2A0B12',

  primary: '#5EEAD4',
  sos: '#FF9A76',
  amber: '#FFC56B',
  violet: '#B39DFF',
  rose: '#FF8FA0',
  blue: '#7CC4FF',
  lime: '#BEF264',
};

/** The unlit side of a drawn object, by its key in `colors`. */
export const shadeColors = {
  primary: '#25A596',
  amber: '#C9793F',
  violet: '#6650BD',
  rose: '#B8546F',
};

export const gradients = {
  sos: [colors.sos, '#FF6B81'],
  accent: ['#3A2C86', '#1B2358'],
};

/** Center colors of the radial glow at the top of a screen. */
export const glowColors = {
  violet: '#2E2470',
  plum: '#3F1F4F',
  blue: '#17306A',
};

/** Returns `hexColor` (`#RRGGBB`) with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
