import { memo } from 'react';

import { Drawing, getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { Glow } from '../../../shared/components/svg/Glow';
import { FIELD_SIZE, getCoursePath } from '../../../shared/domain/games/tracingPaths';
import { colors } from '../../../shared/theme';
import { StaticComet, Track } from './courseParts';

/** The track of `course`, scaled to fit its parent. `isPreview` adds a comet and a bolder line. */
export const CourseDrawing = memo(function CourseDrawing({ course, isPreview = false }) {
  const path = getCoursePath(course.shape);
  const color = colors[course.color];
  const { width, height } = FIELD_SIZE;

  return (
    <Drawing viewBox={getCenteredViewBox(width, height)}>
      <Glow radiusX={width / 2} radiusY={height / 2} color={color} opacity={0.2} />
      <Track path={path} color={color} lineWidth={isPreview ? 6 : undefined} />
      {isPreview && (
        <StaticComet
          path={path}
          color={color}
          radius={15}
          startFraction={0.05}
          endFraction={0.36}
        />
      )}
    </Drawing>
  );
});
