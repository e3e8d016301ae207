import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { GradientFill } from '../../../shared/components/GradientFill';
import { Gradient } from '../../../shared/components/svg/Gradient';
import { colors } from '../../../shared/theme';
import { buildDayChartPaths, CHART_HEIGHT, CHART_WIDTH } from './dayChartPaths';

const PALETTE = {
  highlightedSky: ['#1F1B5C', '#4B2E86', '#B05A8A'],
  sky: ['#1A1F47', '#242561', '#4A3484'],
  daylight: '#FFB48A',
  ridge: '#2B2466',
  peak: '#A88FF5',
  peakShade: '#6650BD',
};
const SKY_END = { x: 0, y: 1 };
const RIDGE_PATH = 'M0 50q24-9 50-1t52 1 56 1 60-2 58 0 84-2V64H0z';
const GROUND_PATH = 'M0 59q60-4 120-1t120 0 120 0V65H0z';

/**
 * A day as a landscape: each craving is a peak as high as its intensity, each win a star and each
 * slip a marker. `children` are placed in the sky. The drawing is hidden from screen readers, so
 * the caller states `entries` in text.
 */
export function DayChart({ entries, isHighlighted, children }) {
  const paths = buildDayChartPaths(entries);

  return (
    <View>
      <GradientFill colors={isHighlighted ? PALETTE.highlightedSky : PALETTE.sky} end={SKY_END} />
      {children}
      <View aria-hidden style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Gradient
            type="radial"
            stops={[
              [0, PALETTE.daylight, 0.55],
              [0.5, PALETTE.daylight, 0.14],
              [1, PALETTE.daylight, 0],
            ]}
          >
            {fill => (
              <Ellipse
                cx={CHART_WIDTH / 2}
                cy={CHART_HEIGHT}
                rx={CHART_WIDTH / 2}
                ry={CHART_HEIGHT}
                fill={fill}
              />
            )}
          </Gradient>
          <Path d={RIDGE_PATH} fill={PALETTE.ridge} fillOpacity={0.7} />
          <Path d={paths.peaks} fill={PALETTE.peak} />
          <Path d={paths.peakShades} fill={PALETTE.peakShade} />
          <Path d={GROUND_PATH} fill={colors.surface} />
          <Path d={paths.stars} fill={colors.amber} />
          <Path d={paths.markers} fill={colors.blue} stroke={colors.surface} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: CHART_WIDTH / CHART_HEIGHT },
});
