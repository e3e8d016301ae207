import { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { createRange } from '../../../shared/domain/arrays';
import {
  getMultiplier,
  MAX_MULTIPLIER,
  TARGET_RADIUS,
} from '../../../shared/domain/games/tracingRun';
import { colors } from '../../../shared/theme';

const ARC_RADIUS = TARGET_RADIUS + 8;
const ARC_WIDTH = 4;
const ARC_GAP = 14;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;

export const RING_OUTER_RADIUS = ARC_RADIUS + ARC_WIDTH;

/** SVG part: the target's edge, dashed while the pointer is outside, and one arc per multiplier. */
export function TargetRing({ runStore, color }) {
  const isOnTarget = useStore(runStore, run => run.isOnTarget);
  const multiplier = useStore(runStore, getMultiplier);

  return (
    <>
      <Circle
        testID="tracing-target"
        r={TARGET_RADIUS}
        fill={color}
        fillOpacity={isOnTarget ? 0.12 : 0}
        stroke={isOnTarget ? color : colors.text}
        strokeWidth={2}
        strokeDasharray={isOnTarget ? [CIRCUMFERENCE, 0] : [6, 7]}
      />
      {createRange(MAX_MULTIPLIER).map(index => (
        <Circle
          key={index}
          r={ARC_RADIUS}
          transform={`rotate(${(360 * index) / MAX_MULTIPLIER - 120})`}
          fill="none"
          stroke={color}
          strokeOpacity={isOnTarget && index < multiplier ? 1 : 0.18}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE / MAX_MULTIPLIER - ARC_GAP, CIRCUMFERENCE]}
        />
      ))}
    </>
  );
}
