import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ChartLabel } from '../../../shared/components/charts/ChartLabel';
import { Row, Stack } from '../../../shared/components/Stack';
import { Gradient } from '../../../shared/components/svg/Gradient';
import { buildPolylinePath } from '../../../shared/components/svg/pathData';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, radii } from '../../../shared/theme';

const WIDTH = 320;
const HEIGHT = 96;
// The rest of HEIGHT holds the label of a point at the axis maximum.
const PLOT_HEIGHT = 72;
const MARKER_SIZE = 8;

/**
 * Connects `values` on an axis from 0 to their maximum. A null value is skipped, and at least one
 * must be a number. A non-null `referenceValue` is drawn as a dashed line.
 */
export function LineChart({ values, referenceValue }) {
  const { formatNumber } = useFormatters();
  const axisMaximum = Math.max(1, ...[...values, referenceValue].filter(value => value !== null));
  const getHeight = value => (value / axisMaximum) * PLOT_HEIGHT;
  const coordinates = values.flatMap((value, index) =>
    value === null
      ? []
      : [{ x: ((index + 0.5) / values.length) * WIDTH, y: HEIGHT - getHeight(value) }],
  );
  const linePath = buildPolylinePath(coordinates);
  const areaPath = `${linePath}V${HEIGHT}H${coordinates[0].x}z`;

  return (
    <View style={styles.chart}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Gradient
          stops={[
            [0, colors.violet, 0.35],
            [1, colors.violet, 0],
          ]}
        >
          {fill => <Path d={areaPath} fill={fill} />}
        </Gradient>
        {referenceValue !== null && (
          <Path
            d={`M0 ${HEIGHT - getHeight(referenceValue)}H${WIDTH}`}
            stroke={colors.outline}
            strokeDasharray="3 4"
          />
        )}
        <Path d={linePath} fill="none" stroke={colors.violet} strokeWidth={2} />
      </Svg>
      <Row gap="none" align="flex-end" style={StyleSheet.absoluteFill}>
        {values.map((value, index) => (
          <Stack key={index} fill>
            {value !== null && (
              <Stack gap="xs" align="center" style={{ bottom: getHeight(value) - MARKER_SIZE / 2 }}>
                <ChartLabel style={styles.label}>{formatNumber(value)}</ChartLabel>
                <View style={styles.marker} />
              </Stack>
            )}
          </Stack>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { borderBottomWidth: 1, borderBottomColor: colors.track },
  // Covers the reference line.
  label: { paddingHorizontal: 3, borderRadius: radii.pill, backgroundColor: colors.surface },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
