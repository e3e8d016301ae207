import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Row } from '../../shared/components/Stack';
import { colors } from '../../shared/theme';
import { createRange } from '../../shared/utils/arrays';

const COLUMN_WIDTH = 64;
const AMPLITUDE = 11;
const ROWS_PER_PERIOD = 4;
const SAMPLE_COUNT = 10;

/** Returns the path's distance from the column's center. Integer positions are row centers. */
function getPathOffset(rowPosition) {
  return AMPLITUDE * Math.sin((2 * Math.PI * rowPosition) / ROWS_PER_PERIOD);
}

const PathSegment = memo(function PathSegment({ index, isLast, isTraveled }) {
  const start = index === 0 ? 0.5 : 0;
  const end = isLast ? 0.5 : 1;
  const points = createRange(SAMPLE_COUNT + 1).map(sampleIndex => {
    const fraction = start + ((end - start) * sampleIndex) / SAMPLE_COUNT;
    return `${COLUMN_WIDTH / 2 + getPathOffset(index - 0.5 + fraction)},${fraction * COLUMN_WIDTH}`;
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COLUMN_WIDTH} ${COLUMN_WIDTH}`}
        preserveAspectRatio="none"
      >
        {/* iOS keeps the dashes of a mounted shape when strokeDasharray is removed. */}
        <Polyline
          key={isTraveled}
          points={points.join(' ')}
          fill="none"
          stroke={isTraveled ? colors.primary : colors.outline}
          strokeOpacity={0.6}
          strokeWidth={2}
          strokeDasharray={isTraveled ? undefined : [4, 5.4]}
        />
      </Svg>
    </View>
  );
});

/** Row `index` of a list that is joined by a winding path, with `marker` on the path. */
export function PathRow({ index, isLast, isTraveled, marker, children }) {
  return (
    <Row gap="sm" align="stretch">
      <View aria-hidden style={styles.column}>
        <PathSegment index={index} isLast={isLast} isTraveled={isTraveled} />
        <View style={{ transform: [{ translateX: getPathOffset(index) }] }}>{marker}</View>
      </View>
      <View style={styles.content}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, minHeight: COLUMN_WIDTH, justifyContent: 'center', paddingVertical: 6 },
});
