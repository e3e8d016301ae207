import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { GradientPath } from '../../../shared/components/svg/GradientPath';
import { buildCirclesPath } from '../../../shared/components/svg/pathData';
import { DOSE_INCREMENTS } from '../../../shared/domain/profile/units';
import { countTaperDays, getMaxDose } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { colors, gradients, typography } from '../../../shared/theme';
import { clampNumber } from '../../../shared/utils/numbers';
import {
  buildLoggedPath,
  buildPlannedPath,
  CHART_INSETS,
  createScales,
  listDoseTicks,
  listLoggedPoints,
} from './chartGeometry';

const TODAY_LABEL_HALF_WIDTH = 17;
/** Below this `dayWidth`, the dots of consecutive days would overlap. */
const MIN_DOTTED_DAY_WIDTH = 6;

function SvgLabel({ text, color = 'textSecondary', ...textProps }) {
  const { fontFamily, fontSize } = typography.tiny;
  return (
    <SvgText fontFamily={fontFamily} fontSize={fontSize} fill={colors[color]} {...textProps}>
      {text}
    </SvgText>
  );
}

function DoseAxis({ maxDose, unit, width, scales }) {
  const { formatNumber } = useFormatters();

  return listDoseTicks(maxDose, DOSE_INCREMENTS[unit]).map(dose => (
    <G key={dose} transform={`translate(0 ${scales.getY(dose)})`}>
      <Path d={`M${CHART_INSETS.left} 0H${width - CHART_INSETS.right}`} stroke={colors.border} />
      <SvgLabel text={formatNumber(dose)} y={4} />
    </G>
  ));
}

function TodayMarker({ dayIndex, width, scales }) {
  const x = scales.getX(dayIndex + 0.5);
  return (
    <>
      <Path d={`M${x} 15V${scales.getY(0)}`} stroke={colors.outline} />
      <SvgLabel
        text="Today"
        x={Math.min(x, width - TODAY_LABEL_HALF_WIDTH)}
        y={10}
        textAnchor="middle"
        color="text"
      />
    </>
  );
}

/** The dose of `today` is not final, so it is a hollow dot outside the line. */
function LoggedSeries({ days, today, scales }) {
  const todayIndex = days.findIndex(day => day.date === today && day.actual !== null);
  const points = listLoggedPoints(todayIndex === -1 ? days : days.slice(0, todayIndex), scales);
  const dottedPoints = points.filter(
    point => scales.dayWidth >= MIN_DOTTED_DAY_WIDTH || !point.isConnected,
  );
  const radius = clampNumber(scales.dayWidth * 0.28, 1.5, 4.5);
  const buildDotsPath = (dots, dotRadius) =>
    buildCirclesPath(dots.map(({ x, y }) => [x, y, dotRadius]));
  const overLimitPoints = points.filter(point => point.overLimit);

  return (
    <>
      <Path
        d={buildLoggedPath(points)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={Math.min(2, radius)}
        strokeLinejoin="round"
      />
      <Path d={buildDotsPath(dottedPoints, radius)} fill={colors.primary} />
      <Path d={buildDotsPath(overLimitPoints, radius + 1)} fill={colors.amber} />
      {todayIndex !== -1 && (
        <Circle
          cx={scales.getX(todayIndex + 0.5)}
          cy={scales.getY(days[todayIndex].actual)}
          r={4}
          fill={colors.surface}
          stroke={days[todayIndex].overLimit ? colors.amber : colors.primary}
          strokeWidth={2}
        />
      )}
    </>
  );
}

function ChartDrawing({ days, previousDays = [], unit, today, width, height }) {
  const { formatDate } = useFormatters();
  const axisDays = previousDays.length > days.length ? previousDays : days;
  const maxDose = getMaxDose(days);
  const scales = createScales({ width, height, dayCount: axisDays.length - 1, maxDose });
  const plannedPath = buildPlannedPath(days, scales);
  const dateLabelY = height - 3;

  return (
    <Svg width={width} height={height}>
      <GradientPath
        d={`${plannedPath}H${CHART_INSETS.left}z`}
        topColor={gradients.accent[0]}
        bottomColor={colors.surfaceRaised}
      />
      <DoseAxis maxDose={maxDose} unit={unit} width={width} scales={scales} />
      <G fill="none" strokeWidth={1.5} strokeLinejoin="round">
        <Path
          d={buildPlannedPath(previousDays, scales)}
          stroke={colors.textSecondary}
          strokeDasharray={[2, 3]}
        />
        <Path d={plannedPath} stroke={colors.violet} />
      </G>
      {today !== undefined && (
        <TodayMarker
          dayIndex={days.findIndex(day => day.date === today)}
          width={width}
          scales={scales}
        />
      )}
      <LoggedSeries days={days} today={today} scales={scales} />
      <Circle
        cx={scales.getX(days.length - 1)}
        cy={scales.getY(0)}
        r={4}
        fill={colors.surface}
        stroke={colors.violet}
        strokeWidth={2}
      />
      <SvgLabel text={formatDate(days[0].date, 'short')} x={CHART_INSETS.left} y={dateLabelY} />
      <SvgLabel
        text={formatDate(axisDays.at(-1).date, 'short')}
        x={width}
        y={dateLabelY}
        textAnchor="end"
      />
    </Svg>
  );
}

function describeChart({ days, unit }, { formatAmount, formatCount, formatDate }) {
  const describeDay = ({ planned, date }) =>
    `${formatAmount(planned, unit)} on ${formatDate(date, 'short')}`;
  const planText = `Chart of the daily limit, from ${describeDay(days[0])} to ${describeDay(days.at(-1))}.`;
  const { loggedCount, overLimitCount } = countTaperDays(days);
  return loggedCount === 0
    ? planText
    : `${planText} ${formatCount(loggedCount, 'day')} logged, ${overLimitCount} above plan.`;
}

/**
 * Plots `days`, the result of `listTaperDays`. `today` marks a date, and `previousDays` adds the
 * schedule before an edit as a dashed line; both are optional.
 */
export function TaperChart(props) {
  const formatters = useFormatters();
  const [{ width }, handleLayout] = useLayoutSize({ width: 0 });

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(props, formatters)}
      onLayout={handleLayout}
      style={{ height: props.height }}
    >
      {width > 0 && <ChartDrawing {...props} width={width} />}
    </View>
  );
}
