import { Card } from '../../../shared/components/Card';
import { ChartLabel } from '../../../shared/components/charts/ChartLabel';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { DEVIATIONS } from '../../../shared/content/diagnostics';
import {
  CALIBRATION_RUN_COUNT,
  evaluateRun,
  listPreviousRuns,
} from '../../../shared/domain/diagnostics/diagnostics';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors } from '../../../shared/theme';
import { RangeChart } from './RangeChart';

const MAX_CHART_RUN_COUNT = 12;

/** `minSpan` is the smallest extent of the chart's axis, so that noise is not drawn as a trend. */
const METRICS = [
  {
    name: 'meanReactionMs',
    title: 'Reaction time',
    hint: 'Lower is faster',
    minSpan: 80,
    formatValue: (value, { formatNumber }) => `${formatNumber(value)} ms`,
    // Reaction times are whole milliseconds, so rounding inward shows exactly those inside.
    formatRange: ({ minimum, maximum }, { formatNumber }) =>
      `${formatNumber(Math.ceil(minimum))}–${formatNumber(Math.floor(maximum))} ms`,
  },
  {
    name: 'accuracy',
    title: 'Accuracy',
    hint: 'Correct taps and holds',
    minSpan: 0.15,
    formatValue: (value, { formatPercent }) => formatPercent(value),
    formatRange: ({ minimum, maximum }, { formatPercent }) =>
      `${formatPercent(minimum)}–${formatPercent(maximum)}`,
  },
];

function DateAxis({ runs }) {
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const remainingCount = CALIBRATION_RUN_COUNT - runs.length;

  return (
    <Row justify="space-between">
      <ChartLabel>{formatShortDate(runs[0].date, today)}</ChartLabel>
      <ChartLabel>
        {remainingCount > 0 ? `${remainingCount} to go` : formatShortDate(runs.at(-1).date, today)}
      </ChartLabel>
    </Row>
  );
}

function MetricCard({ metric, runs, evaluation: { ranges, comparisons } }) {
  const formatters = useFormatters();
  const range = ranges?.[metric.name];
  const deviation = DEVIATIONS[metric.name][comparisons?.[metric.name]];
  const isWorse = deviation?.direction === 'worse';
  const values = runs.map(run => run[metric.name]);
  const valueTexts = values.map(value => metric.formatValue(value, formatters));
  const caption = range ? `Your range: ${metric.formatRange(range, formatters)}` : metric.hint;
  const label = `${metric.title}: ${valueTexts.at(-1)}. ${caption}. Recent runs, oldest first: ${valueTexts.join(', ')}.`;

  return (
    <Card accessible role="img" aria-label={label} gap="none">
      <Row>
        <Text fill variant="bodyStrong">
          {metric.title}
        </Text>
        <Text variant="subtitle" color={isWorse ? 'amber' : 'text'}>
          {valueTexts.at(-1)}
        </Text>
      </Row>
      <Text variant="caption" color={range ? 'primary' : 'textSecondary'}>
        {caption}
      </Text>
      <RangeChart
        values={values}
        range={range}
        minSpan={metric.minSpan}
        latestColor={isWorse ? colors.amber : colors.primary}
      />
      <DateAxis runs={runs} />
    </Card>
  );
}

/** Draws each metric of `run` against the user's range and the counted runs before it. */
export function MetricCards({ run, countedRuns }) {
  const evaluation = evaluateRun(run, countedRuns);
  const runs = [...listPreviousRuns(countedRuns, run.date), run].slice(-MAX_CHART_RUN_COUNT);

  return METRICS.map(metric => (
    <MetricCard key={metric.name} metric={metric} runs={runs} evaluation={evaluation} />
  ));
}
