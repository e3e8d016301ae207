import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { CALIBRATION_RUN_COUNT } from '../../../shared/domain/diagnostics/diagnostics';
import { colors } from '../../../shared/theme';
import { createRange } from '../../../shared/utils/arrays';

const HEIGHT = 64;
const PADDING = 11;

/** Returns a function from value to y. The axis covers `values` and spans at least `minSpan`. */
function createScale(values, minSpan) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const span = Math.max(maximum - minimum, minSpan);
  return value => HEIGHT / 2 - ((value - (minimum + maximum) / 2) / span) * (HEIGHT - 2 * PADDING);
}

/**
 * Plots `values` over the band of `range` and highlights the last one in `latestColor`. During
 * calibration there is no `range`, and hollow dots stand for the remaining runs.
 */
export function RangeChart({ values, range, minSpan, latestColor }) {
  const slotCount = Math.max(values.length, CALIBRATION_RUN_COUNT);
  const getX = index => `${((index + 0.5) / slotCount) * 100}%`;
  const getY = createScale(range ? [...values, range.minimum, range.maximum] : values, minSpan);
  const points = values.map((value, index) => ({ cx: getX(index), cy: getY(value) }));

  return (
    <Svg width="100%" height={HEIGHT}>
      {range && (
        <Rect
          y={getY(range.maximum)}
          width="100%"
          height={getY(range.minimum) - getY(range.maximum)}
          rx={6}
          fill={colors.primary}
          fillOpacity={0.16}
        />
      )}
      {points.slice(1).map(({ cx, cy }, index) => (
        <Line
          key={cx}
          x1={points[index].cx}
          y1={points[index].cy}
          x2={cx}
          y2={cy}
          stroke={colors.blue}
          strokeWidth={2}
        />
      ))}
      {points.slice(0, -1).map(point => (
        <Circle key={point.cx} {...point} r={3} fill={colors.blue} />
      ))}
      {createRange(slotCount)
        .slice(values.length)
        .map(index => (
          <Circle
            key={index}
            cx={getX(index)}
            cy={HEIGHT / 2}
            r={4}
            fill="none"
            stroke={colors.outline}
          />
        ))}
      <Circle {...points.at(-1)} r={9} fill={latestColor} fillOpacity={0.2} />
      <Circle {...points.at(-1)} r={5} fill={latestColor} />
    </Svg>
  );
}
