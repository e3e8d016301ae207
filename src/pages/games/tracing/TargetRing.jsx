import { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { SegmentedRing } from '../../../shared/components/svg/SegmentedRing';
import {
  getMultiplier,
  MAX_MULTIPLIER,
  TARGET_RADIUS,
} from '../../../shared/domain/games/tracingRun';
import { colors } from '../../../shared/theme';

const ARC_RADIUS = TARGET_RADIUS + 8;
const ARC_WIDTH = 4;
const CIRCUMFERENCE = 2 * Math.PI * TARGET_RADIUS;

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
      <SegmentedRing
        radius={ARC_RADIUS}
        segmentCount={MAX_MULTIPLIER}
        filledCount={isOnTarget ? multiplier : 0}
        gapDegrees={16}
        startDegrees={-128}
        strokeWidth={ARC_WIDTH}
        color={color}
      />
    </>
  );
}
