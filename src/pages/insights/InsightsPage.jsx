import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';

import { useInsightValue } from '../../services/store/hooks/insightHooks';
import { useIsPremium } from '../../services/store/hooks/premiumHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectHasCravingEvents } from '../../services/store/slices/insightSlice';
import { Button } from '../../shared/components/Button';
import { Screen } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { TabHeading } from '../../shared/components/TabHeading';
import {
  buildLongRangeTrend,
  buildRecentTrend,
  RECENT_WEEK_COUNT,
} from '../../shared/domain/insights/cravingTrends';
import { CravingCountCard } from './cards/CravingCountCard';
import { LockedRangeCard } from './cards/LockedRangeCard';
import { ProtocolResultsCard } from './cards/ProtocolResultsCard';
import { WeekdayHourCard } from './cards/WeekdayHourCard';
import { InsightsEmptyState } from './InsightsEmptyState';
import { PatternCards } from './PatternCards';
import { PlanningSection } from './PlanningSection';
import { WeekInsights } from './WeekInsights';

const RANGE_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'recent', label: `${RECENT_WEEK_COUNT} weeks` },
  { value: 'longRange', label: 'All time' },
];

function RecentInsights() {
  const trend = useInsightValue(buildRecentTrend);
  return (
    <>
      <CravingCountCard title={`Last ${RECENT_WEEK_COUNT} weeks`} trend={trend} />
      <PatternCards trend={trend} />
    </>
  );
}

function LongRangeInsights() {
  const trend = useInsightValue(buildLongRangeTrend);
  return (
    <>
      <CravingCountCard title="Your whole log" trend={trend} />
      <PatternCards trend={trend} timeCard={WeekdayHourCard} />
    </>
  );
}

function TrendSection() {
  const [range, setRange] = useState('week');
  const isPremium = useIsPremium();

  return (
    <>
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      {range === 'week' && <WeekInsights />}
      {range === 'recent' && <RecentInsights />}
      {range === 'longRange' && (isPremium ? <LongRangeInsights /> : <LockedRangeCard />)}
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
        <>
          <TrendSection />
          <Section title="What works for you">
            <ProtocolResultsCard />
          </Section>
        </>
      ) : (
        <InsightsEmptyState />
      )}
      <PlanningSection />
    </Screen>
  );
}
