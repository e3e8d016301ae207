import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { useActiveTaper } from '../../services/store/hooks/useActiveTaper';
import { IconButton } from '../../shared/components/IconButton';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { HomeRedirect } from '../common/HomeRedirect';
import { DoseCard } from '../common/taper/DoseCard';
import { OverLimitNotice } from '../common/taper/OverLimitNotice';
import { EndedTaperScreen } from './EndedTaperScreen';
import { EarlierDays } from './history/EarlierDays';
import { SupplyCard } from './SupplyCard';
import { TaperChartCard } from './TaperChartCard';
import { TaperHeading } from './TaperHeading';
import { TaperTips } from './TaperTips';
import { UpcomingSteps } from './UpcomingSteps';

function ActiveTaperScreen({ taper, onEdit }) {
  const { plan, days, currentDay, records } = taper;
  const editButton = <IconButton icon={SlidersHorizontal} label="Edit plan" onPress={onEdit} />;

  return (
    <Screen glow="violet" header={<ScreenHeader title="Taper" action={editButton} />}>
      <TaperHeading taper={taper} />
      <TaperChartCard days={days} unit={plan.unit} today={currentDay.date} />
      <DoseCard taper={taper} />
      <OverLimitNotice taper={taper} />
      <UpcomingSteps taper={taper} />
      <SupplyCard taper={taper} />
      <EarlierDays taper={taper} />
      <TaperTips nicotineType={records.profile.nicotineType} />
    </Screen>
  );
}

/** Shows the active taper, or a summary of the last one if it ended before the page opened. */
export function TaperPage({ navigation }) {
  const taper = useActiveTaper();
  const [wasActiveOnOpen] = useState(taper !== null);

  if (taper === null) {
    return wasActiveOnOpen ? <HomeRedirect /> : <EndedTaperScreen />;
  }
  return <ActiveTaperScreen taper={taper} onEdit={() => navigation.navigate('TaperEdit')} />;
}
