import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Ellipse, G } from 'react-native-svg';

import { Foreground } from '../../shared/components/scene/Foreground';
import { getLighting } from '../../shared/components/scene/lighting';
import { ModuleDrawing } from '../../shared/components/scene/ModuleDrawing';
import { Mountains } from '../../shared/components/scene/Mountains';
import { SceneFrame } from '../../shared/components/scene/SceneFrame';
import {
  LANDSCAPE_HEIGHT,
  PLANET_POSITION,
  SCENE_WIDTH,
} from '../../shared/components/scene/sceneLayout';
import { Sky } from '../../shared/components/scene/Sky';
import { Valley } from '../../shared/components/scene/Valley';
import { Vegetation } from '../../shared/components/scene/Vegetation';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { useEntranceProgress } from '../../shared/hooks/useEntranceProgress';
import { colors } from '../../shared/theme';
import { getModuleBounds } from './moduleBounds';
import { describeModuleLevel } from './moduleTexts';

const POWER_UP_DURATION_MS = 2200;
// Stays unlit during the page transition, flickers once, then reaches full brightness.
const POWER_UP_OPACITY = {
  inputRange: [0, 0.4, 0.55, 0.65, 0.95],
  outputRange: [0.25, 0.25, 0.7, 0.4, 1],
  extrapolate: 'clamp',
};
const FOUNDATION_Y = 196;
const MAX_WIDTH = 310;
const MAX_HEIGHT = 186;
const MAX_SCALE = 4.2;
// The layer extends one landscape height into the sky, so that no glow is clipped.
const VIEW_BOX = `0 ${-LANDSCAPE_HEIGHT} ${SCENE_WIDTH} ${2 * LANDSCAPE_HEIGHT}`;

const Backdrop = memo(function Backdrop({ dayCount }) {
  const lighting = getLighting(dayCount);
  return (
    <>
      <Sky lighting={lighting} />
      <RingedPlanet {...PLANET_POSITION} shadowColor={lighting.upperSky} />
      <Mountains lighting={lighting} />
      <Valley lighting={lighting} />
      <Vegetation dayCount={dayCount} lighting={lighting} />
      <Foreground />
    </>
  );
});

function ModuleLayer({ baseModule }) {
  const { id, level } = baseModule;
  const { centerX, width, height } = getModuleBounds(id, level);
  const scale = Math.min(MAX_SCALE, MAX_WIDTH / width, MAX_HEIGHT / height);
  const opacity = useEntranceProgress(POWER_UP_DURATION_MS).interpolate(POWER_UP_OPACITY);

  return (
    <Animated.View aria-hidden style={[styles.layer, level > 0 && { opacity }]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <G transform={`translate(${SCENE_WIDTH / 2} ${FOUNDATION_Y}) scale(${scale})`}>
          <Ellipse rx={width * 0.6} ry={3} fill={colors.background} fillOpacity={0.35} />
          <ModuleDrawing baseModule={baseModule} level={level} x={-centerX} />
        </G>
      </Svg>
    </Animated.View>
  );
}

/** A close-up of `baseModule` that powers up on mount, with `children` on its sky. */
export function ModuleScene({ baseModule, dayCount, children }) {
  return (
    <SceneFrame
      drawing={<Backdrop dayCount={dayCount} />}
      label={describeModuleLevel(baseModule)}
      skyColor={getLighting(dayCount).zenith}
      overlay={<ModuleLayer baseModule={baseModule} />}
    >
      {children}
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: 0, width: '100%', height: '200%', pointerEvents: 'none' },
});
