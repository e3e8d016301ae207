import { Path } from 'react-native-svg';

import { Glow } from '../../svg/Glow';
import { repeatShape } from '../../svg/pathData';
import { getHullColors, PALETTE } from '../palette';

const CELL_COLOR = '#3560D0';
const PANEL_SHAPE = 'm-7-16h18l-4 12h-18zm6 0l-4 12m10-12l-4 12m-10-6h18';
const PANEL_STAND_SHAPE = 'm-5 0l3-6h4l3 6z';
const BENT_MAST_PATH = 'M2-2V-28l13-9';
const BARE_MAST_PATH = 'M2-2V-42m-3 0h8';
const ROTOR_PATH =
  'M0 0Q-4-5 0-19Q2-8 0 0Q6.3-1 16.5 9.5Q5.9 5.7 0 0Q-2.3 6-16.5 9.5Q-7.9 2.3 0 0z';
const PANELS = [
  { minLevel: 0, x: 0, y: 0 },
  { minLevel: 3, x: -21, y: 0 },
  { minLevel: 3, x: 21, y: 0 },
];
/** (`x`, `y`) is a turbine's hub. */
const TURBINES = [
  { minLevel: 2, x: 2, y: -44, rotation: 15, scale: 0.85 },
  { minLevel: 4, x: -22, y: -52, rotation: 45, scale: 0.7 },
  { minLevel: 5, x: 22, y: -62, rotation: 80, scale: 1 },
];

function buildMastPath({ x, y }) {
  return `M${x - 2} 0L${x - 0.75} ${y}h1.5L${x + 2} 0z`;
}

/** A power station: a bent mast, then a solar panel, a turbine, more panels, and two more turbines. */
export function EnergyGrid({ level, color }) {
  const { hull, shade } = getHullColors(level);
  const panels = PANELS.filter(({ minLevel }) => minLevel <= level);
  const turbines = TURBINES.filter(({ minLevel }) => minLevel <= level);

  return (
    <>
      {level > 0 && <Glow y={-12} radiusX={36} radiusY={28} color={color} opacity={0.3} />}
      {level < 2 && (
        <Path d={level === 0 ? BENT_MAST_PATH : BARE_MAST_PATH} stroke={hull} strokeWidth={2.4} />
      )}
      <Path
        d={turbines.map(buildMastPath).join('') + repeatShape(PANEL_STAND_SHAPE, panels)}
        fill={shade}
      />
      {turbines.map(({ x, y, rotation, scale }) => (
        <Path
          key={x}
          d={ROTOR_PATH}
          transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}
          fill={PALETTE.hull}
          stroke={PALETTE.hull}
        />
      ))}
      <Path
        d={repeatShape(PANEL_SHAPE, panels)}
        fill={level > 0 ? CELL_COLOR : PALETTE.recess}
        stroke={hull}
        strokeWidth={0.8}
      />
    </>
  );
}
