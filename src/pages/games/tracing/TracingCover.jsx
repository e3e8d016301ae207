import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

import { GradientFill } from '../../../shared/components/GradientFill';
import { Drawing, getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { GradientPath } from '../../../shared/components/svg/GradientPath';
import { buildCirclesPath } from '../../../shared/components/svg/pathData';
import { RingedPlanet } from '../../../shared/components/svg/RingedPlanet';
import { getCoursePath, getPointAtDistance } from '../../../shared/domain/games/tracingPaths';
import { colors, gradients } from '../../../shared/theme';
import { StarBackdrop } from '../StarBackdrop';
import { StaticComet, Track } from './courseParts';

const COMET_FRACTION = 0.315;

export const TracingCover = memo(function TracingCover() {
  const path = getCoursePath('figureEight');
  const comet = getPointAtDistance(path, path.length * COMET_FRACTION);
  const [skyColor] = gradients.accent;

  return (
    <>
      <GradientFill colors={gradients.accent} />
      <StarBackdrop />
      <Drawing viewBox={getCenteredViewBox(470, 290)}>
        <RingedPlanet x={-118} y={0} scale={1.4} shadowColor={skyColor} />
        <GradientPath
          d={buildCirclesPath([[124, 4, 24]])}
          topColor={colors.blue}
          bottomColor={skyColor}
        />
        <G transform="rotate(90)">
          <Track path={path} color={colors.primary} />
          <StaticComet
            path={path}
            color={colors.primary}
            radius={11}
            startFraction={0}
            endFraction={COMET_FRACTION}
          />
          <Circle
            cx={comet.x}
            cy={comet.y}
            r={36}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
          />
        </G>
      </Drawing>
    </>
  );
});
