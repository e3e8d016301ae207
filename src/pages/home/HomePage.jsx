import { Screen } from '../../shared/components/Screen';
import { Row } from '../../shared/components/Stack';
import { AmountAvoidedCard } from './AmountAvoidedCard';
import { FeatureLinks } from './FeatureLinks';
import { ForecastCard } from './ForecastCard';
import { HomeHero } from './HomeHero';
import { MissionCard } from './MissionCard';
import { NextMilestoneCard } from './NextMilestoneCard';
import { ReasonsCard } from './ReasonsCard';
import { SavingsCard } from './SavingsCard';
import { SavingsGoalCard } from './SavingsGoalCard';

export function HomePage() {
  return (
    <Screen hero={<HomeHero />}>
      <Row wrap align="stretch">
        <SavingsCard />
        <NextMilestoneCard />
      </Row>
      <MissionCard />
      <ForecastCard />
      <FeatureLinks />
      <SavingsGoalCard />
      <AmountAvoidedCard />
      <ReasonsCard />
    </Screen>
  );
}
