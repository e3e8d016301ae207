import { memo } from 'react';
import { Circle } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { getCoursePath } from '../../../shared/domain/games/tracingPaths';
import { colors } from '../../../shared/theme';
import { createRange } from '../../../shared/utils/arrays';
import { CometHead } from './courseParts';
import { PathSprite } from './PathSprite';
import { RING_OUTER_RADIUS, TargetRing } from './TargetRing';

const TRAIL_SPRITES = createRange(28).map(index => ({
  offset: -(index + 1) * (9.5 - index * 0.09),
  radius: 28 - index * 0.7,
  opacity: 0.9 - index * 0.03,
}));

// Dots ahead of the target show which branch it takes where the path crosses itself.
const GUIDE_SPRITES = [
  { offset: 78, radius: 4 },
  { offset: 96, radius: 3.2 },
  { offset: 114, radius: 2.4 },
];

export const MovingComet = memo(function MovingComet({ course, distance, runStore, scale }) {
  const color = colors[course.color];
  const motion = { path: getCoursePath(course.shape), distance, scale };

  return (
    <>
      {TRAIL_SPRITES.map(({ offset, radius, opacity }) => (
        <PathSprite key={offset} offset={offset} radius={radius} {...motion}>
          <Glow radiusX={radius} color={color} opacity={opacity} />
        </PathSprite>
      ))}
      {GUIDE_SPRITES.map(({ offset, radius }) => (
        <PathSprite key={offset} offset={offset} radius={radius} {...motion}>
          <Circle r={radius} fill={colors.text} />
        </PathSprite>
      ))}
      <PathSprite radius={RING_OUTER_RADIUS} {...motion}>
        <TargetRing runStore={runStore} color={color} />
        <CometHead radius={12} color={color} />
      </PathSprite>
    </>
  );
});
