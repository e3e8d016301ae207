import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { Card } from '../../shared/components/Card';
import { IconButton } from '../../shared/components/IconButton';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { DoseCard } from '../common/taper/DoseCard';
import { OverLimitNotice } from '../common/taper/OverLimitNotice';
import { TaperChart } from '../common/taper/TaperChart';
import { ActiveTaperGuard } from './ActiveTaperGuard';
import { EarlierDays } from './EarlierDays';
import { SmokingNotice } from './SmokingNotice';
import { SupplyCard } from './SupplyCard';
import { TaperHeading } from './TaperHeading';
import { TaperLegend } from './TaperLegend';
import { UpcomingSteps } from './UpcomingSteps';

const CHART_HEIGHT = 196;

const LEGEND_ITEMS = [
  { label: 'Planned', color: 'violet', marker: 'line' },
  { label: 'Logged', color: 'primary', marker: 'dot' },
  { label: 'Above plan', color: 'amber', marker: 'dot' },
];

function TaperOverview({ taper, onEdit }) {
  const { plan, days, currentDay, records } = taper;
  const editButton = <IconButton icon={SlidersHorizontal} label="Edit plan" onPress={onEdit} />;

  return (
    <Screen header={<ScreenHeader title="Taper" action={editButton} />}>
      <TaperHeading taper={taper} />
      <Card>
        <TaperChart days={days} unit={plan.unit} today={currentDay.date} height={CHART_HEIGHT} />
        <TaperLegend items={LEGEND_ITEMS} />
      </Card>
      <DoseCard taper={taper} />
      <OverLimitNotice taper={taper} />
      <UpcomingSteps taper={taper} />
      <SupplyCard taper={taper} />
      <EarlierDays taper={taper} />
      {records.profile.nicotineType === 'vape' && <SmokingNotice />}
    </Screen>
  );
}

export function TaperPage({ navigation }) {
  const openEditPage = () => navigation.navigate('TaperEdit');
  return (
    <ActiveTaperGuard renderPage={taper => <TaperOverview taper={taper} onEdit={openEditPage} />} />
  );
}
