import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { colors, shadeColors } from '../../theme';
import { GradientFill } from '../GradientFill';
import { Gradient } from '../svg/Gradient';
import { buildLandscapePaths, LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from './landscapePaths';

const PALETTE = {
  highlightedSky: ['#1F1B5C', '#4B2E86', '#B05A8A'],
  sky: ['#1A1F47', '#242561', '#4A3484'],
  daylight: '#FFB48A',
  ridge: '#2B2466',
};
const PEAK_PALETTES = {
  violet: { face: '#A88FF5', shade: shadeColors.violet },
  amber: { face: colors.amber, shade: shadeColors.amber },
};
const DAYLIGHT_STOPS = [
  [0, PALETTE.daylight, 0.55],
  [0.5, PALETTE.daylight, 0.14],
  [1, PALETTE.daylight, 0],
];
const RIDGE_PATH = 'M0 50q24-9 50-1t52 1 56 1 60-2 58 0 84-2V64H0z';
const GROUND_PATH = 'M0 59q60-4 120-1t120 0 120 0V65H0z';

/**
 * A dusk landscape whose ground has a card's color. Each item of `peaks`, `stars` and `markers`
 * has an `xFraction` from 0 to 1, and a peak also has an `intensity` from 0 to 10. `children` are
 * placed in the sky. The drawing is hidden from screen readers, so the caller states it in text.
 */
export function Landscape({
  peaks = [],
  stars = [],
  markers = [],
  peakColor = 'violet',
  isHighlighted,
  children,
}) {
  const paths = buildLandscapePaths({ peaks, stars, markers });
  const peakPalette = PEAK_PALETTES[peakColor];

  return (
    <View>
      <GradientFill colors={isHighlighted ? PALETTE.highlightedSky : PALETTE.sky} isVertical />
      {children}
      <View aria-hidden style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Gradient type="radial" stops={DAYLIGHT_STOPS}>
            {fill => (
              <Ellipse
                cx={LANDSCAPE_WIDTH / 2}
                cy={LANDSCAPE_HEIGHT}
                rx={LANDSCAPE_WIDTH / 2}
                ry={LANDSCAPE_HEIGHT}
                fill={fill}
              />
            )}
          </Gradient>
          <Path d={RIDGE_PATH} fill={PALETTE.ridge} fillOpacity={0.7} />
          <Path d={paths.peaks} fill={peakPalette.face} />
          <Path d={paths.peakShades} fill={peakPalette.shade} />
          <Path d={GROUND_PATH} fill={colors.surface} />
          <Path d={paths.stars} fill={colors.amber} />
          <Path d={paths.markers} fill={colors.blue} stroke={colors.surface} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: LANDSCAPE_WIDTH / LANDSCAPE_HEIGHT },
});
