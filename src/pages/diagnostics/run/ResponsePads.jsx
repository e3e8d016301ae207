import { StyleSheet, View } from 'react-native';

import { TARGET_POSITION_COUNT } from '../../../shared/domain/diagnostics/diagnosticSession';
import { applyOpacity, colors, radii } from '../../../shared/theme';
import { createRange } from '../../../shared/utils/arrays';
import { Stimulus } from './Stimulus';

// Lengths are percentages of the radar's diameter.
const TARGET_SIZE = 27;
const ORBIT_RADIUS = 32;
const ORBIT_POSITION_COUNT = TARGET_POSITION_COUNT - 1;

/** Returns the style of a square whose center is (`x`, `y`) from the radar's center. */
function getPadFrame({ x = 0, y = 0, size }) {
  const offset = 50 - size / 2;
  return { left: `${offset + x}%`, top: `${offset + y}%`, width: `${size}%`, height: `${size}%` };
}

const ORBIT_FRAMES = createRange(ORBIT_POSITION_COUNT).map(index => {
  const angle = (2 * Math.PI * index) / ORBIT_POSITION_COUNT;
  return getPadFrame({
    x: ORBIT_RADIUS * Math.sin(angle),
    y: ORBIT_RADIUS * Math.cos(angle),
    size: TARGET_SIZE,
  });
});

const LAYOUTS_BY_PART_ID = {
  targets: { frames: [getPadFrame({ size: TARGET_SIZE }), ...ORBIT_FRAMES], stimulusSize: '100%' },
  signals: { frames: [getPadFrame({ size: 100 })], stimulusSize: '70%' },
};

function getPadLabel(trial) {
  if (trial === null) {
    return 'Empty';
  }
  return trial.isDecoy ? 'Triangle' : 'Circle';
}

/**
 * The responder is granted at touch-down, whereas Pressable may defer `onPressIn`. The content
 * ignores touches, so that the touched view stays mounted until the finger lifts.
 */
function Pad({ frame, stimulusSize, trial, onTouchDown }) {
  return (
    <View
      accessible
      role="button"
      aria-label={getPadLabel(trial)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={onTouchDown}
      style={[styles.pad, frame]}
    >
      <View style={[styles.content, { width: stimulusSize, height: stimulusSize }]}>
        {trial ? <Stimulus isDecoy={trial.isDecoy} /> : <View style={styles.marker} />}
      </View>
    </View>
  );
}

/** One pad for each position of the part. `visibleTrial` is null between stimuli. */
export function ResponsePads({ partId, visibleTrial, onTouchDown }) {
  const { frames, stimulusSize } = LAYOUTS_BY_PART_ID[partId];

  return frames.map((frame, positionIndex) => (
    <Pad
      key={positionIndex}
      frame={frame}
      stimulusSize={stimulusSize}
      trial={visibleTrial?.positionIndex === positionIndex ? visibleTrial : null}
      onTouchDown={() => onTouchDown(positionIndex)}
    />
  ));
}

const styles = StyleSheet.create({
  pad: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  content: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  marker: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.blue, 0.45),
  },
});
