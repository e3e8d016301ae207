import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../scene/palette';
import { Glow } from '../svg/Glow';
import { GradientPath } from '../svg/GradientPath';
import { repeatShape } from '../svg/pathData';

// A landscape spans x = 0 to 390 and y = 0 to ARTWORK_BOTTOM, with its subject in the middle half.
export const ARTWORK_BOTTOM = 160;

/** Outlines from the left edge to the right edge. */
export const OUTLINES = {
  peaks: 'M0 78l34-34 26 24 22-14 52 42 50-14 44 14 58-46 24 18 36-36 44 42',
  lowPeaks: 'M0 92l40-22 36 18 48-26 54 32 44-16 40 14 50-30 42 26 36-12',
  hills: 'M0 100q60-22 130 0t140 0 120-6',
  plain: 'M0 126q195-22 390 0',
};

const CLOUD_SHAPE = 'a9 9 0 0 1 2-18 15 15 0 0 1 27-7 12 12 0 0 1 19 7 9 9 0 0 1 2 18z';

/** Fills the area below `outline`. `colors` is `[topColor, bottomColor]`. */
export function Terrain({ outline, colors: [topColor, bottomColor] }) {
  return (
    <GradientPath
      d={`${outline}V${ARTWORK_BOTTOM}H0z`}
      topColor={topColor}
      bottomColor={bottomColor}
    />
  );
}

/** Draws `children` with their origin at (`x`, `y`). */
export function Positioned({ x, y, scale = 1, children }) {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

export function Sun({ x, y, radius }) {
  return (
    <>
      <Glow x={x} y={y} radiusX={radius * 3.6} color={PALETTE.lamp} opacity={0.95} />
      <Circle cx={x} cy={y} r={radius} fill={PALETTE.sun} />
    </>
  );
}

/** `positions` is a list of `[left, bottom]`. */
export function Clouds({ positions, color, opacity }) {
  const points = positions.map(([x, y]) => ({ x, y }));
  return <Path d={repeatShape(CLOUD_SHAPE, points)} fill={color} fillOpacity={opacity} />;
}
