import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { countTaperDays, listEarlierDays } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useDoseSheet } from '../../common/taper/useDoseSheet';
import { ActiveTaperGuard } from '../ActiveTaperGuard';
import { StepList } from './StepList';

function HistoryHeading({ days }) {
  const { formatCount } = useFormatters();
  const { loggedCount, overLimitCount, unloggedCount } = countTaperDays(days);
  const withinLimitCount = loggedCount - overLimitCount;

  return (
    <PageHeading
      title={
        withinLimitCount === 0
          ? `${formatCount(loggedCount, 'day')} logged`
          : `${withinLimitCount} of ${formatCount(loggedCount, 'logged day')} within\u00A0plan`
      }
      description={
        unloggedCount === 0
          ? 'Tap a day to correct its total.'
          : `${formatCount(unloggedCount, 'day')} to fill in. An estimate is fine.`
      }
    />
  );
}

function HistoryScreen({ taper: { plan, days, currentDay } }) {
  const { editDay, doseSheet } = useDoseSheet(plan.unit);
  const earlierDays = listEarlierDays(days, currentDay.date);

  return (
    <>
      <Screen
        glow="violet"
        header={<ScreenHeader title="Earlier days" />}
        renderList={listProps => (
          <StepList
            listProps={listProps}
            heading={<HistoryHeading days={earlierDays} />}
            days={earlierDays}
            unit={plan.unit}
            onEdit={editDay}
          />
        )}
      />
      {doseSheet}
    </>
  );
}

export function TaperHistoryPage() {
  return <ActiveTaperGuard renderPage={taper => <HistoryScreen taper={taper} />} />;
}
