import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { ChangeRow } from '../../../shared/components/ChangeRow';
import { Stack } from '../../../shared/components/Stack';
import { UNIT_NAMES } from '../../../shared/content/unitNames';
import { listUpcomingSteps, replaceLastPlan } from '../../../shared/domain/taper';
import { DOSE_FRACTION_DIGITS, listTaperDays } from '../../../shared/domain/taperDays';
import { roundStepSize } from '../../../shared/domain/taperEdits';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { spacing } from '../../../shared/theme';
import { TaperChart } from '../../common/taper/TaperChart';
import { TaperLegend } from '../TaperLegend';

const CHART_HEIGHT = 164;
const CURRENT_LEGEND_ITEMS = [{ label: 'Current plan', color: 'violet', marker: 'line' }];
const EDITED_LEGEND_ITEMS = [
  { label: 'Before', color: 'textSecondary', marker: 'dashes' },
  { label: 'After', color: 'violet', marker: 'line' },
];

/** Has more fraction digits than `formatAmount`, which would round a step of 0.29 ml. */
function formatStepSize(plan, { formatNumber }) {
  const stepSize = roundStepSize(plan);
  const { singular, plural } = UNIT_NAMES[plan.unit];
  return `${formatNumber(stepSize, DOSE_FRACTION_DIGITS)} ${stepSize === 1 ? singular : plural}`;
}

/** Compares the active plan with `editedPlan`, which is the active plan itself before any change. */
export function PlanComparison({ taper: { plan, days, currentDay, records }, editedPlan }) {
  const formatters = useFormatters();
  const { formatDate } = formatters;
  const isEdited = editedPlan !== plan;
  const editedDays = listTaperDays({
    taperPlans: replaceLastPlan(records.taperPlans, editedPlan),
    taperDays: records.taperDays,
  });
  const [before, after] = [plan, editedPlan].map(version => ({
    nextStepDate: formatDate(listUpcomingSteps(version, currentDay.date)[0].date, 'short'),
    stepSize: formatStepSize(version, formatters),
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
      <Stack gap="none" style={styles.rows}>
        <ChangeRow label="Day 0" beforeText={before.endDate} afterText={after.endDate} />
        <ChangeRow
          label="Next step"
          beforeText={before.nextStepDate}
          afterText={after.nextStepDate}
        />
        <ChangeRow label="Step size" beforeText={before.stepSize} afterText={after.stepSize} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the last row.
  rows: { marginBottom: -spacing.md },
});
