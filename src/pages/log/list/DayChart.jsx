import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, spacing } from '../../../shared/theme';
import { buildDayChartPaths, CHART_HEIGHT, CHART_WIDTH } from './dayChartPaths';

const PALETTE = { daylight: '#FFB48A', ridge: '#2B2466', peak: '#A88FF5', peakShade: '#6650BD' };
const RIDGE_PATH = 'M0 40q24-9 50-1t52 1 56 1 60-2 58 0 84-2V54H0z';
const GROUND_PATH = 'M0 49q60-4 120-1t120 0 120 0V55H0z';
const HOUR_MARKS = [6, 12, 18];

/**
 * A day as a landscape: each craving is a peak as high as its intensity, each win a star and each
 * slip a marker. The rows below it are its text equivalent.
 */
export function DayChart({ entries }) {
  const { formatHour } = useFormatters();
  const daylightId = useId();
  const paths = buildDayChartPaths(entries);

  return (
    <View aria-hidden>
      <View style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Defs>
            <RadialGradient id={daylightId}>
              <Stop offset={0} stopColor={PALETTE.daylight} stopOpacity={0.5} />
              <Stop offset={0.5} stopColor={PALETTE.daylight} stopOpacity={0.16} />
              <Stop offset={1} stopColor={PALETTE.daylight} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse
            cx={CHART_WIDTH / 2}
            cy={CHART_HEIGHT}
            rx={CHART_WIDTH / 2}
            ry={CHART_HEIGHT}
            fill={`url(#${daylightId})`}
          />
          <Path d={RIDGE_PATH} fill={PALETTE.ridge} fillOpacity={0.7} />
          <Path d={paths.peaks} fill={PALETTE.peak} />
          <Path d={paths.peakShades} fill={PALETTE.peakShade} />
          <Path d={GROUND_PATH} fill={colors.surface} />
          <Path d={paths.stars} fill={colors.amber} />
          <Path d={paths.markers} fill={colors.blue} stroke={colors.surface} strokeWidth={2} />
        </Svg>
      </View>
      <Row gap="none" style={styles.axis}>
        {HOUR_MARKS.map(hour => (
          <Text
            key={hour}
            variant="tiny"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.hour}
          >
            {formatHour(hour)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: CHART_WIDTH / CHART_HEIGHT },
  // The 1-point overlap hides the seam at a fractional drawing height.
  axis: {
    justifyContent: 'center',
    marginTop: -1,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  hour: { width: '25%' },
});
