import { Path } from 'react-native-svg';

import { colors, shadeColors } from '../../theme';
import { Glow } from '../svg/Glow';
import { GradientPath } from '../svg/GradientPath';
import { buildSparklesPath } from '../svg/pathData';
import { buildPeakPaths } from './landscapePaths';

// SVG parts for the `artwork` of a LandscapeHero.

const PEAK_BASE_Y = 122;
const MIN_PEAK_HEIGHT = 24;
const PEAK_HEIGHT_PER_INTENSITY = 9;
const PLACEHOLDER_INTENSITY = 6;

/** The dashed outline of a shape that awaits the user's input. */
function PlaceholderPath({ d }) {
  return (
    <Path
      d={d}
      fill={colors.text}
      fillOpacity={0.08}
      stroke={colors.textOnGradient}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[2, 5]}
    />
  );
}

/** A craving of `intensity` from 0 to 10, or a placeholder if that is null. */
export function CravingPeak({ x, intensity }) {
  const height = MIN_PEAK_HEIGHT + (intensity ?? PLACEHOLDER_INTENSITY) * PEAK_HEIGHT_PER_INTENSITY;
  const { outline, shade, snow } = buildPeakPaths({ x, baseY: PEAK_BASE_Y, height });

  if (intensity === null) {
    return <PlaceholderPath d={outline} />;
  }
  return (
    <>
      <GradientPath d={outline} topColor={colors.violet} bottomColor={colors.ratingTint} />
      <Path d={snow} fill={colors.text} />
      <Path d={shade} fill={shadeColors.violet} fillOpacity={0.7} />
    </>
  );
}

/** A win, or a placeholder if `isPlaceholder`. */
export function WinStar({ x, y, radius, isPlaceholder = false }) {
  const outline = buildSparklesPath([[x, y, radius]]);

  if (isPlaceholder) {
    return <PlaceholderPath d={outline} />;
  }
  return (
    <>
      <Glow x={x} y={y} radiusX={2.2 * radius} color={colors.amber} opacity={0.55} />
      <Path d={outline} fill={colors.amber} />
      <Path d={buildSparklesPath([[x, y, radius / 2]])} fill={colors.text} />
    </>
  );
}
