import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../../shared/components/scene/palette';
import { Glow } from '../../shared/components/svg/Glow';
import {
  buildArchesPath,
  buildCirclesPath,
  buildRectanglesPath,
} from '../../shared/components/svg/pathData';
import { colors } from '../../shared/theme';

const WAVE_RADII = [32, 54, 78];
const LAMPS_BY_STATE = {
  transmitting: { color: colors.primary, glowRadius: 86 },
  warming: { color: colors.amber, glowRadius: 50, waveDashes: '0.1 7' },
  off: { color: colors.outline },
};

function LampLight({ color, glowRadius, waveDashes }) {
  return (
    <>
      <Glow radiusX={glowRadius} color={color} opacity={0.6} />
      {WAVE_RADII.map((radius, index) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeOpacity={0.6 - index * 0.2}
          strokeLinecap="round"
          strokeDasharray={waveDashes}
        />
      ))}
    </>
  );
}

/** `x` and `y` are the center of the lamp. `lampState` is 'transmitting', 'warming' or 'off'. */
export function Tower({ x, y, lampState }) {
  const lamp = LAMPS_BY_STATE[lampState];
  const isLit = lampState !== 'off';

  return (
    <G transform={`translate(${x} ${y})`}>
      {isLit && <LampLight {...lamp} />}
      <Glow y={156} radiusX={44} radiusY={10} color={PALETTE.lamp} opacity={0.45} />
      <Path d="M-11 18h22l11 118h-44z" fill={PALETTE.hull} />
      <Path d="M-13.2 42h26.4l1.4 14h-29.2zM-17.7 90h35.4l1.3 14h-38z" fill={PALETTE.stripe} />
      <Path d="M4 18h7l11 118H9z" fill={PALETTE.recess} fillOpacity={0.22} />
      <Path
        d="M-11-11v24M11-11v24M0-22v-14"
        stroke={PALETTE.hullShade}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M-15-11a15 13 0 0 1 30 0z" fill={PALETTE.hull} />
      <Circle cy={1} r={7.5} fill={lamp.color} />
      {isLit && <Circle cy={1} r={3.5} fill={PALETTE.sun} />}
      <Path
        d={buildRectanglesPath([
          [-19, 13, 38, 7, 3.5],
          [-34, 130, 68, 22, 8],
        ])}
        fill={PALETTE.hullShade}
      />
      <Circle cy={73} r={5} fill={PALETTE.recess} stroke={PALETTE.frame} strokeWidth={2} />
      <Path
        d={
          buildArchesPath([[0, 152, 6, 10]]) +
          buildCirclesPath([
            [-20, 141, 3],
            [20, 141, 3],
          ])
        }
        fill={PALETTE.lamp}
      />
    </G>
  );
}
