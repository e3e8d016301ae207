import { memo } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { Foreground } from './Foreground';
import { Glow } from './Glow';
import { Lander } from './Lander';
import { getLighting } from './lighting';
import { Mountains } from './Mountains';
import { Outpost } from './Outpost';
import { SceneFrame } from './SceneFrame';
import { Sky } from './Sky';
import { getLanderPose, LANDING_PAD, TRAJECTORY_PATH } from './trajectory';
import { Valley } from './Valley';

const NIGHT_LIGHTING = getLighting(0);

function LandingPad() {
  const { x, y } = LANDING_PAD;
  return (
    <>
      <Glow x={x} y={y} radiusX={64} radiusY={20} color={colors.primary} opacity={0.4} />
      <Ellipse
        cx={x}
        cy={y}
        rx={32}
        ry={6.5}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
      />
      <Ellipse cx={x} cy={y} rx={14} ry={2.8} fill={colors.primary} fillOpacity={0.6} />
    </>
  );
}

const ApproachDrawing = memo(function ApproachDrawing({ remainingDays }) {
  return (
    <>
      <Sky lighting={NIGHT_LIGHTING} />
      <Mountains lighting={NIGHT_LIGHTING} />
      <Valley lighting={NIGHT_LIGHTING} />
      <G transform="translate(14 64) scale(0.6)">
        <Outpost dayCount={0} />
      </G>
      <LandingPad />
      <Path
        d={TRAJECTORY_PATH}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeDasharray={[1, 7]}
      />
      <Lander {...getLanderPose(remainingDays)} hasFlame />
      <Foreground />
    </>
  );
});

/** The lander `remainingDays` before Day 0, with `children` on the sky. */
export function ApproachScene({ remainingDays, children }) {
  return (
    <SceneFrame
      drawing={<ApproachDrawing remainingDays={remainingDays} />}
      label="Your lander, descending toward a dark outpost."
      skyColor={NIGHT_LIGHTING.zenith}
    >
      {children}
    </SceneFrame>
  );
}
