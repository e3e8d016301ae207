export { applyOpacity, colors, glowColors, gradients, shadeColors } from './colors';
export { radii, sizes, spacing } from './layout';
export { fonts, getMaxFontScale, typography } from './typography';
