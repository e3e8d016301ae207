import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Ellipse, G } from 'react-native-svg';

import { Foreground } from '../../shared/components/scene/Foreground';
import { LandingPad } from '../../shared/components/scene/LandingPad';
import { getLighting } from '../../shared/components/scene/lighting';
import { Mountains } from '../../shared/components/scene/Mountains';
import { Outpost } from '../../shared/components/scene/Outpost';
import { SceneFrame } from '../../shared/components/scene/SceneFrame';
import {
  LANDSCAPE_HEIGHT,
  PLANET_POSITION,
  SCENE_WIDTH,
} from '../../shared/components/scene/sceneLayout';
import { Sky } from '../../shared/components/scene/Sky';
import { Valley } from '../../shared/components/scene/Valley';
import { Glow } from '../../shared/components/svg/Glow';
import { Lander } from '../../shared/components/svg/Lander';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { useEntranceProgress } from '../../shared/hooks/useEntranceProgress';
import { colors } from '../../shared/theme';

const DURATION_MS = 5000;
/** The eased progress at which the lander reaches the pad, after about half of DURATION_MS. */
const TOUCHDOWN = 0.88;
const DESCENT_HEIGHT = 420;
const PAD = { x: 244, y: 186 };
const LANDER_SCALE = 1.9;
/** A layer extends below the landscape, so the glow of the flame is not clipped in flight. */
const LAYER_HEIGHT_RATIO = 1.2;
const FIRST_LIGHT = getLighting(6);

const DayZeroDrawing = memo(function DayZeroDrawing({ dayCount }) {
  return (
    <>
      <Sky lighting={FIRST_LIGHT} />
      <RingedPlanet {...PLANET_POSITION} shadowColor={FIRST_LIGHT.upperSky} />
      <Mountains lighting={FIRST_LIGHT} />
      <Valley lighting={FIRST_LIGHT} />
      <G transform="translate(4 76) scale(0.5)">
        <Outpost dayCount={dayCount} />
      </G>
      <G transform={`translate(${PAD.x} ${PAD.y}) scale(${LANDER_SCALE})`}>
        <LandingPad x={0} y={0} />
      </G>
      <Foreground />
    </>
  );
});

/** A drawing in scene coordinates whose `style` is animated on the native driver. */
function AnimatedLayer({ style, children }) {
  return (
    <Animated.View aria-hidden style={[styles.layer, style]}>
      <Svg
        width="100%"
        height={`${LAYER_HEIGHT_RATIO * 100}%`}
        viewBox={`0 0 ${SCENE_WIDTH} ${LANDSCAPE_HEIGHT * LAYER_HEIGHT_RATIO}`}
        style={styles.drawing}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

/** The lander touches down while night turns to first light. `children` are placed on the sky. */
export function DayZeroScene({ dayCount, children }) {
  const progress = useEntranceProgress(DURATION_MS);
  const interpolateProgress = (inputRange, outputRange) =>
    progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  // The lander arrives from the right, clear of the heading.
  const descent = [
    { translateX: interpolateProgress([0, 0.6, 0.72, 0.8, TOUCHDOWN], [200, 48, 19, 6, 0]) },
    { translateY: interpolateProgress([0, TOUCHDOWN], [-DESCENT_HEIGHT, 0]) },
    { rotate: interpolateProgress([0.55, TOUCHDOWN], ['22deg', '0deg']) },
  ];
  const nightStyle = { opacity: interpolateProgress([0.4, 1], [0.6, 0]) };
  const flameStyle = {
    opacity: interpolateProgress([0.78, 0.86], [1, 0]),
    transform: descent,
  };
  const dustStyle = {
    opacity: interpolateProgress([0.7, TOUCHDOWN, 1], [0, 1, 0]),
    transform: [{ scale: interpolateProgress([0.7, 1], [0.4, 1.15]) }],
  };

  return (
    <SceneFrame
      drawing={<DayZeroDrawing dayCount={dayCount} />}
      label="Your lander has touched down beside the outpost at first light."
      skyColor={FIRST_LIGHT.zenith}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.night, nightStyle]} />
      <AnimatedLayer style={dustStyle}>
        <Glow {...PAD} radiusX={120} radiusY={36} color={colors.amber} opacity={0.7} />
        <Ellipse cx={PAD.x} cy={PAD.y} rx={104} ry={21} fill="none" stroke={colors.primary} />
      </AnimatedLayer>
      <AnimatedLayer style={flameStyle}>
        <Lander {...PAD} scale={LANDER_SCALE} hasFlame />
      </AnimatedLayer>
      <AnimatedLayer style={{ transform: descent }}>
        <Lander {...PAD} scale={LANDER_SCALE} />
      </AnimatedLayer>
      {children}
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  night: { backgroundColor: colors.background },
  drawing: { position: 'absolute' },
  layer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    aspectRatio: SCENE_WIDTH / LANDSCAPE_HEIGHT,
    transformOrigin: [`${(PAD.x / SCENE_WIDTH) * 100}%`, `${(PAD.y / LANDSCAPE_HEIGHT) * 100}%`, 0],
  },
});
