import { Circle } from 'react-native-svg';

import { createRange } from '../../utils/arrays';

/** SVG part: `segmentCount` arcs, clockwise from `startDegrees`, of which `filledCount` are lit. */
export function SegmentedRing({
  radius,
  segmentCount,
  filledCount,
  gapDegrees,
  startDegrees = -90,
  strokeWidth,
  color,
}) {
  const circumference = 2 * Math.PI * radius;
  const segmentDegrees = 360 / segmentCount;
  const arcLength = (circumference * (segmentDegrees - gapDegrees)) / 360;

  return createRange(segmentCount).map(index => (
    <Circle
      key={index}
      r={radius}
      fill="none"
      stroke={color}
      strokeOpacity={index < filledCount ? 1 : 0.2}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[arcLength, circumference]}
      transform={`rotate(${startDegrees + index * segmentDegrees + gapDegrees / 2})`}
    />
  ));
}
