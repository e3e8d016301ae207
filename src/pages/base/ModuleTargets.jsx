import { Pressable, StyleSheet } from 'react-native';

import { LANDSCAPE_HEIGHT, SCENE_WIDTH } from '../../shared/components/scene/sceneLayout';
import { applyOpacity, colors, radii } from '../../shared/theme';
import { describeModuleLevel } from './moduleTexts';

/** In scene coordinates, where 54 is 44 points on a screen that is 320 points wide. */
const TARGET_FRAMES = {
  'energy-grid': { x: 4, y: 70, width: 66, height: 86 },
  'circulation-core': { x: 70, y: 36, width: 56, height: 120 },
  'lungs-bay': { x: 126, y: 62, width: 142, height: 94 },
  'neural-deck': { x: 268, y: 44, width: 62, height: 112 },
  'taste-array': { x: 12, y: 156, width: 116, height: 56 },
  'sleep-quarters': { x: 264, y: 156, width: 100, height: 56 },
};

function toPercentFrame({ x, y, width, height }) {
  return {
    left: `${(100 * x) / SCENE_WIDTH}%`,
    top: `${(100 * y) / LANDSCAPE_HEIGHT}%`,
    width: `${(100 * width) / SCENE_WIDTH}%`,
    height: `${(100 * height) / LANDSCAPE_HEIGHT}%`,
  };
}

/** A transparent button over each module of the scene. */
export function ModuleTargets({ baseModules, onOpen }) {
  return baseModules.map(baseModule => (
    <Pressable
      key={baseModule.id}
      role="button"
      aria-label={describeModuleLevel(baseModule)}
      onPress={() => onOpen(baseModule.id)}
      style={({ pressed }) => [
        styles.target,
        toPercentFrame(TARGET_FRAMES[baseModule.id]),
        pressed && { backgroundColor: applyOpacity(colors[baseModule.color], 0.25) },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  target: { position: 'absolute', borderRadius: radii.card },
});
