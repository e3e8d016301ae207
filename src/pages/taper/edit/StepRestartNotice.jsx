import { Notice } from '../../../shared/components/Notice';
import { listUpcomingSteps } from '../../../shared/domain/taper';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** Explains why a new end date or step size can postpone the next step. */
export function StepRestartNotice({ editedPlan, currentDay: { date, planned } }) {
  const { formatAmount, formatInlineDate } = useFormatters();
  const [nextStep] = listUpcomingSteps(editedPlan, date);

  return (
    <Notice
      message={`Your current step starts again today: ${formatAmount(planned, editedPlan.unit)} a day until ${formatInlineDate(nextStep.date, date)}.`}
    />
  );
}
