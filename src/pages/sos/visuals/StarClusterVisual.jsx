import { Circle, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { buildSparklesPath } from '../../../shared/components/svg/pathData';
import { useEntranceProgress } from '../../../shared/hooks/useEntranceProgress';
import { colors } from '../../../shared/theme';
import { createRange } from '../../../shared/utils/arrays';
import { Layer, VisualFrame } from './VisualFrame';

const UNIT_STAR_PATH = buildSparklesPath([[0, 0, 1]]);
const ORBIT_RADII = [86, 116, 146];
const STAR_COLORS = [colors.amber, colors.text, colors.violet, colors.blue];
const STAR_SIZES = [11, 8, 12, 7, 9];
const MAX_PREVIOUS_STAR_COUNT = 39;
// The golden angle spreads any number of stars evenly around an orbit.
const ANGLE_STEP = Math.PI * (3 - Math.sqrt(5));
const ANGLE_OFFSET_PER_ORBIT = 1.6;
const ENTRANCE_DURATION_MS = 1400;

function PreviousStar({ index }) {
  const orbitIndex = index % ORBIT_RADII.length;
  const indexInOrbit = Math.floor(index / ORBIT_RADII.length);
  const angle = indexInOrbit * ANGLE_STEP + orbitIndex * ANGLE_OFFSET_PER_ORBIT;
  const radius = ORBIT_RADII[orbitIndex];
  const size = STAR_SIZES[index % STAR_SIZES.length];

  return (
    <Path
      d={UNIT_STAR_PATH}
      transform={`translate(${radius * Math.cos(angle)} ${radius * Math.sin(angle)}) scale(${size})`}
      fill={STAR_COLORS[index % STAR_COLORS.length]}
    />
  );
}

/** Draws `starCount` stars: the newest grows at the center, and the previous ones surround it. */
export function StarClusterVisual({ starCount }) {
  const progress = useEntranceProgress(ENTRANCE_DURATION_MS);
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-90deg', '0deg'] });

  return (
    <VisualFrame label="A new star lighting up in your sky">
      <Layer>
        {ORBIT_RADII.map(radius => (
          <Circle key={radius} r={radius} fill="none" stroke={colors.overlay} />
        ))}
        {createRange(Math.min(starCount - 1, MAX_PREVIOUS_STAR_COUNT)).map(index => (
          <PreviousStar key={index} index={index} />
        ))}
      </Layer>
      <Layer style={{ opacity: progress, transform: [{ scale: progress }, { rotate }] }}>
        <Glow radiusX={120} color={colors.primary} opacity={0.7} />
        <Path d={UNIT_STAR_PATH} transform="rotate(45) scale(52)" fill={colors.primary} />
        <Path d={UNIT_STAR_PATH} transform="scale(70)" fill={colors.text} />
      </Layer>
    </VisualFrame>
  );
}
