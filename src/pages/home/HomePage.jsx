import { Screen } from '../../shared/components/Screen';
import { Row } from '../../shared/components/Stack';
import { AmountAvoidedCard } from './AmountAvoidedCard';
import { HomeHero } from './HomeHero';
import { NextMilestoneCard } from './NextMilestoneCard';
import { ReasonsCard } from './ReasonsCard';
import { SavingsCard } from './SavingsCard';

export function HomePage() {
  return (
    <Screen hero={<HomeHero />}>
      <Row wrap align="stretch">
        <SavingsCard />
        <NextMilestoneCard />
      </Row>
      <AmountAvoidedCard />
      <ReasonsCard />
    </Screen>
  );
}
