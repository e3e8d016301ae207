import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { listUpcomingSteps, replaceLastPlan } from '../../../shared/domain/taper';
import { DOSE_FRACTION_DIGITS, listTaperDays } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, spacing } from '../../../shared/theme';
import { TaperChart } from '../../common/taper/TaperChart';
import { TaperLegend } from '../TaperLegend';

const CHART_HEIGHT = 164;
const CURRENT_LEGEND_ITEMS = [{ label: 'Current plan', color: 'violet', marker: 'line' }];
const EDITED_LEGEND_ITEMS = [
  { label: 'Before', color: 'textSecondary', marker: 'dashes' },
  { label: 'After', color: 'violet', marker: 'line' },
];

function ComparisonRow({ label, before, after }) {
  const isChanged = before !== after;
  return (
    <Row
      accessible
      aria-label={isChanged ? `${label}: from ${before} to ${after}` : `${label}: ${after}`}
      wrap
      gap="xs"
    >
      <Text style={styles.label}>{label}</Text>
      {isChanged && <Text color="textSecondary">{`${before} →`}</Text>}
      <Text variant="bodyStrong" color={isChanged ? 'primary' : 'text'}>
        {after}
      </Text>
    </Row>
  );
}

/** Compares the active plan with `editedPlan`, which is the active plan itself before any change. */
export function PlanComparison({ taper: { plan, days, currentDay, records }, editedPlan }) {
  const { formatDate, formatNumber } = useFormatters();
  const isEdited = editedPlan !== plan;
  const editedDays = listTaperDays({
    taperPlans: replaceLastPlan(records.taperPlans, editedPlan),
    taperDays: records.taperDays,
  });
  const [before, after] = [plan, editedPlan].map(version => ({
    nextStepDate: formatDate(listUpcomingSteps(version, currentDay.date)[0].date, 'short'),
    stepSize: formatNumber(version.stepSize, DOSE_FRACTION_DIGITS),
    endDate: formatDate(version.endDate, 'short'),
  }));

  return (
    <Card>
      <TaperChart
        days={editedDays}
        previousDays={days}
        unit={plan.unit}
        today={currentDay.date}
        height={CHART_HEIGHT}
      />
      <TaperLegend items={isEdited ? EDITED_LEGEND_ITEMS : CURRENT_LEGEND_ITEMS} />
      <Stack style={styles.rows}>
        <ComparisonRow label="Next step" before={before.nextStepDate} after={after.nextStepDate} />
        <ComparisonRow label="Step size" before={before.stepSize} after={after.stepSize} />
        <ComparisonRow label="Day 0" before={before.endDate} after={after.endDate} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  label: { flexGrow: 1 },
});
