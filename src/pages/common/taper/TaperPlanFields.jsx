import { useController } from 'react-hook-form';
import * as v from 'valibot';

import { Card } from '../../../shared/components/Card';
import { DateField } from '../../../shared/components/DateTimeFields';
import { Field } from '../../../shared/components/Field';
import { RowContent } from '../../../shared/components/RowContent';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Stack } from '../../../shared/components/Stack';
import { createTaperPlan, getEndDateRange, listUpcomingSteps } from '../../../shared/domain/taper';
import { listTaperDays } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { TaperChart } from './TaperChart';
import { createNewPlanSchema, describeEndDateRange } from './taperPlanForm';

const CHART_HEIGHT = 124;
const STEP_DAYS_OPTIONS = [1, 2, 3, 5, 7, 14].map(value => ({ value, label: String(value) }));

function PlanPreview({ plan }) {
  const { formatAmount, formatCount, formatDate, formatNumber } = useFormatters();
  const { limits, unit, startDate } = plan;
  const [firstStep] = listUpcomingSteps(plan, startDate);

  return (
    <Card>
      <RowContent
        title={`${formatAmount(limits[0], unit)} a day to 0 in ${formatCount(limits.length - 1, 'day')}`}
        description={`First step: down to ${formatNumber(firstStep.limit)} on ${formatDate(firstStep.date, 'short')}`}
      />
      <TaperChart
        days={listTaperDays({ taperPlans: [plan], taperDays: [] })}
        unit={unit}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}

/** The fields of `createNewPlanSchema` with a preview. `start` is `{ unit, startDose, startDate }`. */
export function TaperPlanFields({ form, start }) {
  const { control } = form;
  const endDate = useController({ control, name: 'taperEndDate' });
  const stepDays = useController({ control, name: 'stepDays' });
  const { success, output } = v.safeParse(createNewPlanSchema(start.startDate), {
    taperEndDate: endDate.field.value,
    stepDays: stepDays.field.value,
  });

  function changeField({ field }, value) {
    field.onChange(value);
    form.trigger(['taperEndDate', 'stepDays']);
  }

  return (
    <Stack gap="lg">
      <DateField
        label="Taper end date"
        hint={describeEndDateRange()}
        value={endDate.field.value}
        onChange={value => changeField(endDate, value)}
        error={endDate.fieldState.error?.message}
        {...getEndDateRange({ startDate: start.startDate })}
      />
      <Field label="Days per step" error={stepDays.fieldState.error?.message}>
        <SegmentedControl
          label="Days per step"
          options={STEP_DAYS_OPTIONS}
          value={stepDays.field.value}
          onChange={value => changeField(stepDays, value)}
        />
      </Field>
      {success && <PlanPreview plan={createTaperPlan({ ...start, ...output.taper })} />}
    </Stack>
  );
}
