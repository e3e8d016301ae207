import { useActiveTaper } from '../../services/store/hooks/useActiveTaper';
import { Screen } from '../../shared/components/Screen';
import { Row } from '../../shared/components/Stack';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { DoseCard } from '../common/taper/DoseCard';
import { OverLimitNotice } from '../common/taper/OverLimitNotice';
import { AmountAvoidedCard } from './AmountAvoidedCard';
import { FeatureLinks } from './FeatureLinks';
import { ForecastCard } from './ForecastCard';
import { HomeHero } from './HomeHero';
import { MissionCard } from './MissionCard';
import { NextMilestoneCard } from './NextMilestoneCard';
import { ReasonsCard } from './ReasonsCard';
import { SavingsCard } from './SavingsCard';
import { SavingsGoalCard } from './SavingsGoalCard';
import { TaperPlanCard } from './TaperPlanCard';

function StatCards() {
  return (
    <Row wrap align="stretch">
      <SavingsCard />
      <NextMilestoneCard />
    </Row>
  );
}

/** The mission comes first on a short viewport, where the tab bar would otherwise cover it. */
function StatsAndMission() {
  const isViewportShort = useIsViewportShort();

  return (
    <>
      {isViewportShort && <MissionCard />}
      <StatCards />
      {!isViewportShort && <MissionCard />}
    </>
  );
}

export function HomePage() {
  const taper = useActiveTaper();

  return (
    <Screen hero={<HomeHero />}>
      {taper === null ? (
        <StatsAndMission />
      ) : (
        <>
          <DoseCard taper={taper} />
          <OverLimitNotice taper={taper} />
          <MissionCard />
          <TaperPlanCard taper={taper} />
          <StatCards />
        </>
      )}
      <FeatureLinks />
      <ForecastCard />
      <SavingsGoalCard />
      <AmountAvoidedCard />
      <ReasonsCard />
    </Screen>
  );
}
