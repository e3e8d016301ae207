import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { Lander } from '../svg/Lander';
import { Foreground } from './Foreground';
import { LandingPad } from './LandingPad';
import { getLighting } from './lighting';
import { Mountains } from './Mountains';
import { Outpost } from './Outpost';
import { SceneFrame } from './SceneFrame';
import { Sky } from './Sky';
import { getLanderPose, LANDING_PAD, TRAJECTORY_PATH } from './trajectory';
import { Valley } from './Valley';

const NIGHT_LIGHTING = getLighting(0);

const CountdownDrawing = memo(function CountdownDrawing({ remainingDays, dayCount }) {
  return (
    <>
      <Sky lighting={NIGHT_LIGHTING} />
      <Mountains lighting={NIGHT_LIGHTING} />
      <Valley lighting={NIGHT_LIGHTING} />
      <G transform="translate(14 64) scale(0.6)">
        <Outpost dayCount={dayCount} />
      </G>
      <LandingPad {...LANDING_PAD} />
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

/** The lander `remainingDays` before Day 0 and the base at `dayCount`, with `children` on the sky. */
export function CountdownScene({ remainingDays, dayCount, children }) {
  return (
    <SceneFrame
      drawing={<CountdownDrawing remainingDays={remainingDays} dayCount={dayCount} />}
      label={`Your lander, descending toward ${dayCount === 0 ? 'a dark outpost' : 'the base you built'}.`}
      skyColor={NIGHT_LIGHTING.zenith}
    >
      {children}
    </SceneFrame>
  );
}
