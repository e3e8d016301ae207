import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectTaperDays, selectTaperRecords } from '../../services/store/slices/taperSlice';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stack } from '../../shared/components/Stack';
import { isRepeatedlyOverLimit, listEndedTaperDays } from '../../shared/domain/taperDays';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { TaperSummary } from '../common/taper/TaperSummary';
import { StepList } from './history/StepList';
import { TaperChartCard } from './TaperChartCard';

function EndedTaperHeading({ taperPlans, days }) {
  const { formatInlineDate } = useFormatters();
  const today = useToday();
  const { status, endDate } = taperPlans.at(-1);
  const firstDate = taperPlans[0].startDate;
  const startText = formatInlineDate(firstDate, today);

  if (status === 'abandoned') {
    return <PageHeading title="Your descent" description={`Started ${startText}, ended early.`} />;
  }
  const hasEndedOverLimit = isRepeatedlyOverLimit(days, { firstDate, today });
  return (
    <PageHeading
      title={hasEndedOverLimit ? 'End of the plan' : 'All the way down'}
      description={`From ${startText} to ${formatInlineDate(endDate, today)}.`}
    />
  );
}

/** A read-only summary of the last taper. Requires at least one stored plan. */
export function EndedTaperScreen() {
  const records = useAppStore(selectTaperRecords);
  const days = useAppStore(selectTaperDays);
  const { unit } = records.taperPlans[0];
  const heading = (
    <Stack>
      <EndedTaperHeading taperPlans={records.taperPlans} days={days} />
      <TaperSummary />
      <TaperChartCard days={days} unit={unit} />
    </Stack>
  );

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Taper" />}
      renderList={listProps => (
        <StepList
          listProps={listProps}
          heading={heading}
          days={listEndedTaperDays(records)}
          unit={unit}
        />
      )}
    />
  );
}
