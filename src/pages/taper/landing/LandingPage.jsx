import { useEffect } from 'react';

import { useAppStore } from '../../../services/store/StoreContext';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { toLocalDate } from '../../../shared/domain/calendar';
import { getCompletedPlan } from '../../../shared/domain/taperCompletion';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { useToday } from '../../../shared/hooks/useNow';
import { TaperSummary } from '../TaperSummary';
import { LandingHero } from './LandingHero';
import { NextSteps } from './NextSteps';

/** Params: `quitAt`, the Day 0 that has arrived. */
export function LandingPage({ navigation, route }) {
  const { quitAt } = route.params;
  const hasCompletedTaper = useAppStore(state => getCompletedPlan(state.records) !== null);
  const dismissLanding = useAppStore(state => state.dismissLanding);
  const playHaptic = useHaptics();
  const quitDate = toLocalDate(quitAt);
  const isLate = useToday() > quitDate;

  useEffect(() => playHaptic('success'), [playHaptic]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dismissLanding(quitAt)),
    [navigation, dismissLanding, quitAt],
  );

  return (
    <Screen
      hero={
        <LandingHero
          quitDate={quitDate}
          isLate={isLate}
          onOpenSos={() => navigation.navigate('Sos')}
        />
      }
      footer={
        <>
          <Button label="Continue" onPress={navigation.goBack} />
          {hasCompletedTaper && (
            <Button
              label="I need more time"
              variant="text"
              onPress={() => navigation.navigate('TaperExtension')}
            />
          )}
        </>
      }
    >
      {hasCompletedTaper && <TaperSummary />}
      <NextSteps isLate={isLate} />
    </Screen>
  );
}
