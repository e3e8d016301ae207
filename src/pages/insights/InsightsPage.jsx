import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';

import { selectHasCravingEvents } from '../../services/store/insightSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { TabHeading } from '../../shared/components/TabHeading';
import { Text } from '../../shared/components/Text';
import { ProtocolResultsCard } from './cards/ProtocolResultsCard';
import { LongRangeInsights } from './LongRangeInsights';
import { PlanningSection } from './PlanningSection';
import { RecentInsights } from './RecentInsights';
import { WeekInsights } from './WeekInsights';

const RANGE_OPTIONS = [
  { value: 'week', label: 'Week', component: WeekInsights },
  { value: 'recent', label: '4 weeks', component: RecentInsights },
  { value: 'longRange', label: 'All time', component: LongRangeInsights },
];

function TrendSection() {
  const [range, setRange] = useState('week');
  const RangeInsights = RANGE_OPTIONS.find(option => option.value === range).component;

  return (
    <>
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <RangeInsights />
      <Text variant="caption" color="textSecondary" align="center">
        Slips and SOS missions count as cravings.
      </Text>
    </>
  );
}

export function InsightsPage({ navigation }) {
  const hasCravingEvents = useAppStore(selectHasCravingEvents);

  return (
    <Screen>
      <TabHeading
        title="Insights"
        action={
          <Button
            isCompact
            variant="secondary"
            icon={Signpost}
            label="Plans"
            aria-label="If-then plans"
            onPress={() => navigation.navigate('IfThenPlans')}
          />
        }
      />
      {hasCravingEvents ? (
        <TrendSection />
      ) : (
        <EmptyState
          icon={Radar}
          title="Nothing on the radar yet"
          message="Log a craving and what set it off. After a few, you’ll see when they come and what helps."
        >
          <Button
            icon={Plus}
            label="Log a craving"
            onPress={() => navigation.navigate('LogEntry', { kind: 'craving' })}
          />
        </EmptyState>
      )}
      <Section title="What works for you">
        <ProtocolResultsCard />
      </Section>
      <PlanningSection />
    </Screen>
  );
}
