import { G, Path } from 'react-native-svg';

import { GradientPath } from '../svg/GradientPath';
import { repeatShape } from '../svg/pathData';

// A landscape spans x = 0 to 390 and y = 0 to ARTWORK_BOTTOM, with its subject in the middle half.
// It must cover everything below y = 105, where Sky ends, and leave room for the sun at x = 244.
export const ARTWORK_BOTTOM = 160;
// Terrain extends past the view box, or the sun of day 0 would show through its antialiased edge.
const TERRAIN_BOTTOM = ARTWORK_BOTTOM + 2;

/** Outlines from the left edge to the right edge. */
export const OUTLINES = {
  peaks: 'M0 78l34-34 26 24 22-14 52 42 50-14 64 16 50-36 20 14 34-34 38 34',
  lowPeaks: 'M0 92l40-22 36 18 48-26 54 32 44-16 40 14 50-30 42 26 36-12',
  hills: 'M0 100q60-22 130 0t140 0 120-6',
  plain: 'M0 126q195-22 390 0',
};

const CLOUD_SHAPE = 'a9 9 0 0 1 2-18 15 15 0 0 1 27-7 12 12 0 0 1 19 7 9 9 0 0 1 2 18z';

/** Fills the area below `outline`. `colors` is `[topColor, bottomColor]`. */
export function Terrain({ outline, colors: [topColor, bottomColor] }) {
  return (
    <GradientPath
      d={`${outline}V${TERRAIN_BOTTOM}H0z`}
      topColor={topColor}
      bottomColor={bottomColor}
    />
  );
}

/** Draws `children` with their origin at (`x`, `y`). */
export function Positioned({ x, y, scale = 1, children }) {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

/** `positions` is a list of `[left, bottom]`. */
export function Clouds({ positions, color, opacity }) {
  const points = positions.map(([x, y]) => ({ x, y }));
  return <Path d={repeatShape(CLOUD_SHAPE, points)} fill={color} fillOpacity={opacity} />;
}
