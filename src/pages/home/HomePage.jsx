import { Screen } from '../../shared/components/Screen';
import { Row } from '../../shared/components/Stack';
import { DoseCard } from '../common/taper/DoseCard';
import { OverLimitNotice } from '../common/taper/OverLimitNotice';
import { useActiveTaper } from '../common/taper/useActiveTaper';
import { AmountAvoidedCard } from './AmountAvoidedCard';
import { FeatureLinks } from './FeatureLinks';
import { ForecastCard } from './ForecastCard';
import { HomeHero } from './HomeHero';
import { MissionCard } from './MissionCard';
import { NextMilestoneCard } from './NextMilestoneCard';
import { ReasonsCard } from './ReasonsCard';
import { SavingsCard } from './SavingsCard';
import { SavingsGoalCard } from './SavingsGoalCard';
import { TaperStats } from './TaperStats';
import { useLandingRedirect } from './useLandingRedirect';

export function HomePage() {
  const taper = useActiveTaper();
  useLandingRedirect();

  return (
    <Screen hero={<HomeHero />}>
      {taper === null ? (
        <Row wrap align="stretch">
          <SavingsCard />
          <NextMilestoneCard />
        </Row>
      ) : (
        <>
          <DoseCard taper={taper} />
          <OverLimitNotice taper={taper} />
        </>
      )}
      <MissionCard />
      {taper !== null && <TaperStats taper={taper} />}
      <ForecastCard />
      <FeatureLinks />
      <SavingsGoalCard />
      <AmountAvoidedCard />
      <ReasonsCard />
    </Screen>
  );
}
