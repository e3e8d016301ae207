import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { interpolateNumber } from '../../utils/numbers';
import { Drawing } from '../svg/Drawing';
import { Glow } from '../svg/Glow';
import { Gradient } from '../svg/Gradient';
import { Lander } from '../svg/Lander';
import { buildSparklesPath } from '../svg/pathData';
import { RingedPlanet } from '../svg/RingedPlanet';
import { getLighting } from './lighting';
import { Mountains } from './Mountains';
import { PALETTE } from './palette';
import { SCENE_WIDTH } from './sceneLayout';
import { Sky } from './Sky';
import { Valley } from './Valley';

const TOP = -30;
const HEIGHT = 184;
/** Keeps the sun below the flight path. */
const MIN_SUN_Y = 78;
const SUMMIT_PATH =
  'M-1 134Q40 124 84 131T180 130Q214 124 236 108l14-4 16-22 9-3 9-15Q316 58 350 64l9 15 11 5 21 24V156H-1z';
const SUNLIT_FACE_PATH =
  'M284 64Q316 58 350 64l-30 6-12 20-11 4-13 26-34 22-70-12Q214 124 236 108l14-4 16-22 9-3z';
const RIM_PATH = 'M250 104l16-22 9-3 9-15Q316 58 350 64';
const FLAG_PATH = 'M1-54q9-5 19-1t20-1l-7 12 7 11q-10 5-20 1t-19 1z';
const FLAG_EMBLEM_PATH = buildSparklesPath([[16, -44, 7]]);
const SPARKLES_PATH = buildSparklesPath([
  [-22, -66, 7],
  [-50, -50, 4],
  [22, -76, 4.5],
  [47, -66, 3],
  [42, -16, 5],
]);

// The flight path is a quadratic Bézier curve.
const FLIGHT_START = { x: 46, y: 129 };
const FLIGHT_CONTROL = { x: 170, y: -34 };
const FLIGHT_END = { x: 303, y: 62 };
const MAX_LANDER_ROTATION = 40;

function interpolatePoint(start, end, fraction) {
  return {
    x: interpolateNumber(start.x, end.x, fraction),
    y: interpolateNumber(start.y, end.y, fraction),
  };
}

function buildCurvePath(start, control, end) {
  return `M${start.x} ${start.y}Q${control.x} ${control.y} ${end.x} ${end.y}`;
}

/** Splits the flight path at `fraction` with De Casteljau's algorithm and draws the lander there. */
function Flight({ fraction }) {
  const completedControl = interpolatePoint(FLIGHT_START, FLIGHT_CONTROL, fraction);
  const remainingControl = interpolatePoint(FLIGHT_CONTROL, FLIGHT_END, fraction);
  const position = interpolatePoint(completedControl, remainingControl, fraction);

  return (
    <>
      <G fill="none" strokeWidth={2} strokeLinecap="round">
        <Ellipse
          cx={FLIGHT_START.x}
          cy={FLIGHT_START.y}
          rx={20}
          ry={3.5}
          fill={PALETTE.recess}
          stroke={colors.primary}
          strokeWidth={1.2}
        />
        <Path
          d={buildCurvePath(FLIGHT_END, remainingControl, position)}
          stroke={colors.text}
          strokeDasharray={[0.5, 7]}
        />
        <Path
          d={buildCurvePath(FLIGHT_START, completedControl, position)}
          stroke={colors.primary}
        />
      </G>
      <Lander
        {...position}
        scale={0.62}
        rotation={Math.round(MAX_LANDER_ROTATION * Math.sin(Math.PI * fraction))}
        hasFlame={fraction > 0 && fraction < 1}
      />
    </>
  );
}

function Flag({ isLit }) {
  return (
    <G transform="translate(332 62)" strokeLinecap="round" strokeLinejoin="round">
      {isLit && (
        <>
          <Glow x={16} y={-44} radiusX={62} color={PALETTE.lamp} opacity={0.7} />
          <Path d={SPARKLES_PATH} fill={PALETTE.sun} />
        </>
      )}
      <Path
        d={FLAG_PATH}
        fill={isLit ? colors.amber : colors.overlay}
        stroke={isLit ? PALETTE.sun : PALETTE.hull}
        strokeWidth={1.2}
      />
      <Path d={FLAG_EMBLEM_PATH} fill={isLit ? PALETTE.recess : PALETTE.hull} />
      <Path d="M0 0v-57" stroke={PALETTE.hull} strokeWidth={2.4} />
      <Circle cy={-59} r={2.6} fill={PALETTE.hull} />
    </G>
  );
}

const Backdrop = memo(function Backdrop({ dayCount }) {
  const lighting = getLighting(dayCount);
  return (
    <>
      <Sky lighting={{ ...lighting, sunY: Math.max(lighting.sunY, MIN_SUN_Y) }} />
      <RingedPlanet x={84} y={-4} scale={0.5} shadowColor={lighting.upperSky} />
      <Mountains lighting={lighting} />
      <Valley lighting={lighting} />
      <Gradient
        stops={[
          [0, lighting.groundShade],
          [0.92, colors.background],
        ]}
      >
        {fill => <Path d={SUMMIT_PATH} fill={fill} />}
      </Gradient>
      <Gradient
        stops={[
          [0, lighting.footpath, 0.8],
          [0.85, lighting.ground, 0],
        ]}
      >
        {fill => <Path d={SUNLIT_FACE_PATH} fill={fill} />}
      </Gradient>
      <Path
        d={RIM_PATH}
        fill="none"
        stroke={lighting.horizon}
        strokeOpacity={0.6}
        strokeLinejoin="round"
      />
    </>
  );
});

/**
 * The lander at `fraction` of its flight to a flag, under the sky of `dayCount`. Its bottom edge is
 * `colors.background`. It is decorative: the text beside it states the progress.
 */
export function MilestoneScene({ dayCount, fraction }) {
  return (
    <View style={styles.scene}>
      <Drawing viewBox={`0 ${TOP} ${SCENE_WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
        <Backdrop dayCount={dayCount} />
        <Flag isLit={fraction === 1} />
        <Flight fraction={fraction} />
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: SCENE_WIDTH / HEIGHT },
});
