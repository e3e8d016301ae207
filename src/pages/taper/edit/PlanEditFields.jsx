import Pause from 'lucide-react-native/icons/pause';
import { useController } from 'react-hook-form';

import { DateField } from '../../../shared/components/DateTimeFields';
import { Notice } from '../../../shared/components/Notice';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { NumberField } from '../../../shared/components/TextField';
import { LIMIT_ROUNDING_TEXTS } from '../../../shared/content/taperTexts';
import { UNIT_NAMES } from '../../../shared/content/unitNames';
import { getEndDateRange } from '../../../shared/domain/taper';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { describeEndDateRange } from '../../common/taper/taperPlanForm';
import { describeStepSizeRange } from './planEditForm';

const KIND_OPTIONS = [
  { value: 'endDate', label: 'End date' },
  { value: 'stepSize', label: 'Step size' },
  { value: 'hold', label: 'Hold this step' },
];

function EndDateField({ control, taper: { plan, currentDay } }) {
  const { field, fieldState } = useController({ control, name: 'endDate' });
  return (
    <DateField
      label="Taper end date"
      hint={describeEndDateRange(plan.stepDays)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...getEndDateRange({ startDate: currentDay.date, stepDays: plan.stepDays })}
    />
  );
}

function StepSizeField({ control, taper: { plan, currentDay } }) {
  const formatters = useFormatters();

  return (
    <NumberField
      control={control}
      name="stepSize"
      label="Each step lowers the limit by"
      suffix={UNIT_NAMES[plan.unit].plural}
      hint={`${describeStepSizeRange(plan, currentDay.date, formatters)} ${LIMIT_ROUNDING_TEXTS[plan.unit]}`}
    />
  );
}

function HoldNotice({ taper: { plan, currentDay } }) {
  const { formatAmount, formatCount } = useFormatters();
  return (
    <Notice
      icon={Pause}
      title={`Stay at ${formatAmount(currentDay.planned, plan.unit)} for ${formatCount(plan.stepDays, 'more day')}`}
      message="Every later step moves back by the same amount, and so does Day 0."
    />
  );
}

/** The fields of `createPlanEditSchema`. */
export function PlanEditFields({ control, taper }) {
  const { field } = useController({ control, name: 'kind' });

  return (
    <>
      <SegmentedControl
        label="What to change"
        options={KIND_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'endDate' && <EndDateField control={control} taper={taper} />}
      {field.value === 'stepSize' && <StepSizeField control={control} taper={taper} />}
      {field.value === 'hold' && <HoldNotice taper={taper} />}
    </>
  );
}
