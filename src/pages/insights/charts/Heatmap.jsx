import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ChartLabel } from '../../../shared/components/charts/ChartLabel';
import { HourAxis } from '../../../shared/components/charts/HourAxis';
import { Row, Stack } from '../../../shared/components/Stack';
import { buildRectanglesPath } from '../../../shared/components/svg/pathData';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors } from '../../../shared/theme';
import { HOURS_PER_DAY } from '../../../shared/utils/calendar';

// Lightness rises with the level, so the scale does not depend on hue. Level 0 is a count of 0.
const LEVEL_COLORS = [colors.surfaceRaised, '#41357F', '#8552A6', '#D9808F', colors.amber];
const COLUMN_WIDTH = 12;
const ROW_HEIGHT = 22;
const CELL_GAP = 2;
const CELL_RADIUS = 3;

function getMaximumCount(rows) {
  return Math.max(1, ...rows.flatMap(row => row.hourlyCounts));
}

function buildLevelPaths(rows, rowHeight) {
  const maximumCount = getMaximumCount(rows);
  const cellsByLevel = LEVEL_COLORS.map(() => []);
  rows.forEach(({ hourlyCounts }, rowIndex) => {
    hourlyCounts.forEach((count, hour) => {
      const level = Math.ceil((count / maximumCount) * (LEVEL_COLORS.length - 1));
      cellsByLevel[level].push([
        hour * COLUMN_WIDTH,
        rowIndex * rowHeight + CELL_GAP / 2,
        COLUMN_WIDTH - CELL_GAP,
        rowHeight - CELL_GAP,
        CELL_RADIUS,
      ]);
    });
  });
  return cellsByLevel.map(buildRectanglesPath);
}

/** Draws a cell for each of the `hourlyCounts` of `rows`. */
export function HeatmapGrid({ rows, height }) {
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${HOURS_PER_DAY * COLUMN_WIDTH} ${height}`}
      preserveAspectRatio="none"
    >
      {buildLevelPaths(rows, height / rows.length).map((path, level) => (
        <Path key={level} d={path} fill={LEVEL_COLORS[level]} />
      ))}
    </Svg>
  );
}

/** Draws `rows`, each `{ label, hourlyCounts }`, with a legend. */
export function Heatmap({ rows }) {
  const { formatCount, formatNumber } = useFormatters();

  return (
    <>
      <Row gap="sm" align="flex-start">
        <View>
          {rows.map(({ label }) => (
            <View key={label} style={styles.rowLabel}>
              <ChartLabel>{label}</ChartLabel>
            </View>
          ))}
        </View>
        <Stack fill gap="sm">
          <HeatmapGrid rows={rows} height={rows.length * ROW_HEIGHT} />
          <HourAxis />
        </Stack>
      </Row>
      <Row gap="xs" justify="flex-end">
        <ChartLabel>{formatNumber(0)}</ChartLabel>
        {LEVEL_COLORS.map(backgroundColor => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <ChartLabel>{formatCount(getMaximumCount(rows), 'craving')}</ChartLabel>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  rowLabel: { height: ROW_HEIGHT, justifyContent: 'center' },
  swatch: { width: 14, height: 10, borderRadius: CELL_RADIUS },
});
