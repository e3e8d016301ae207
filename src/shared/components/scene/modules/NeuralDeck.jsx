import { G, Path } from 'react-native-svg';

import { Glow } from '../../svg/Glow';
import { buildCirclesPath, buildRectanglesPath } from '../../svg/pathData';
import { getHullColors, PALETTE } from '../palette';

const WINDOW_COLOR = '#8B6CF6';
const SIGNAL_COLOR = '#E4DAFF';
const FLOORS = [
  {
    minLevel: 0,
    wall: [-21, -22, 42, 22, 6],
    windows: [
      [-15, -16, 8, 8, 2],
      [-4, -16, 8, 8, 2],
      [7, -16, 8, 8, 2],
    ],
  },
  {
    minLevel: 3,
    wall: [-15, -35, 30, 18, 5],
    windows: [
      [-10, -30, 8, 6, 2],
      [2, -30, 8, 6, 2],
    ],
  },
  { minLevel: 4, wall: [-24, -47, 48, 13, 6.5], windows: [[-19, -43, 38, 5, 2.5]] },
];
const NETWORK_NODES = [
  [0, -26, 2.25],
  [-15, -31, 2],
  [14, -33, 2],
  [-4, -41, 2.5],
  [-22, -43, 1.5],
  [9, -48, 1.75],
];

function Dish({ level, y }) {
  const { hull, shade } = getHullColors(level);
  return (
    <G transform={`translate(0 ${y}) rotate(${level > 0 ? -28 : 68})`}>
      <Path d="M-10-9L0-20 10-9" stroke={shade} strokeWidth={1.2} />
      <Path d={`M-18-9a19 15 0 0 0 36 0z${buildCirclesPath([[0, -20, 2.25]])}`} fill={hull} />
      {level >= 2 && level < 5 && (
        <Path d="M-6-26q6-5 12 0M-11-31q11-9 22 0" stroke={SIGNAL_COLOR} strokeWidth={1.4} />
      )}
      {level === 5 && (
        <>
          <Path
            d="M0-26L-15-31-4-41 14-33 0-26-4-41 9-48 14-33M-15-31L-22-43-4-41"
            stroke={SIGNAL_COLOR}
            strokeWidth={0.9}
          />
          <Path d={buildCirclesPath(NETWORK_NODES)} fill={WINDOW_COLOR} stroke={SIGNAL_COLOR} />
        </>
      )}
    </G>
  );
}

/** A radio station: a fallen dish, then a raised one, a signal, two more floors, and a network. */
export function NeuralDeck({ level, color }) {
  const { hull, shade } = getHullColors(level);
  const floors = FLOORS.filter(({ minLevel }) => minLevel <= level);
  const [, roofY] = floors.at(-1).wall;
  const dishY = roofY - (level >= 4 ? 12 : 20);

  return (
    <>
      {level > 0 && <Glow y={dishY} radiusX={44} color={color} opacity={0.65} />}
      <Path
        d={`M-7 ${roofY}L0 ${dishY} 7 ${roofY}M-4 ${roofY - 6}h8`}
        stroke={shade}
        strokeWidth={2.2}
      />
      <Dish level={level} y={dishY} />
      <Path d={buildRectanglesPath(floors.map(({ wall }) => wall))} fill={hull} />
      <Path d={buildRectanglesPath([[-21, -4.5, 42, 4.5, 2]])} fill={shade} />
      <Path
        d={buildRectanglesPath(floors.flatMap(({ windows }) => windows))}
        fill={level > 0 ? WINDOW_COLOR : PALETTE.recess}
      />
    </>
  );
}
