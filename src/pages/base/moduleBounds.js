/** Each list is indexed by level. A drawing without `centers` is centered on x = 0. */
const BOUNDS = {
  'lungs-bay': { widths: [92, 92, 98, 108, 144, 144], heights: [52, 52, 55, 60, 63, 87] },
  'circulation-core': { widths: [36, 36, 44, 46, 48, 56], heights: [58, 58, 68, 77, 90, 126] },
  'neural-deck': { widths: [46, 46, 52, 52, 52, 80], heights: [56, 62, 76, 89, 93, 107] },
  'taste-array': { widths: [58, 58, 58, 82, 82, 106], heights: [24, 24, 24, 24, 36, 41] },
  'sleep-quarters': {
    widths: [36, 36, 57, 57, 86, 86],
    heights: [18, 17, 17, 32, 32, 46],
    centers: [0, 0, 14.5, 14.5, 0, 0],
  },
  'energy-grid': { widths: [30, 24, 36, 64, 68, 78], heights: [38, 44, 60, 60, 64, 80] },
};

/** Returns the extent of a module's drawing, without its glow, in the drawing's coordinates. */
export function getModuleBounds(moduleId, level) {
  const { widths, heights, centers } = BOUNDS[moduleId];
  return { width: widths[level], height: heights[level], centerX: centers?.[level] ?? 0 };
}
