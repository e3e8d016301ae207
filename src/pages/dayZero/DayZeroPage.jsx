import { useEffect } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { Button } from '../../shared/components/Button';
import { Screen } from '../../shared/components/Screen';
import { getCompletedTaperPlan } from '../../shared/domain/taperCompletion';
import { useToday } from '../../shared/hooks/clockHooks';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { toLocalDate } from '../../shared/utils/calendar';
import { TaperSummary } from '../common/taper/TaperSummary';
import { DayZeroHero } from './DayZeroHero';
import { NextSteps } from './NextSteps';

/** Params: `quitAt`, the Day 0 that has arrived. */
export function DayZeroPage({ navigation, route }) {
  const { quitAt } = route.params;
  const hasCompletedTaper = useAppStore(state => getCompletedTaperPlan(state.records) !== null);
  const dismissDayZeroPrompt = useAppStore(state => state.dismissDayZeroPrompt);
  const playHaptic = useHaptics();
  const quitDate = toLocalDate(quitAt);
  const isLate = useToday() > quitDate;

  useEffect(() => playHaptic('success'), [playHaptic]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dismissDayZeroPrompt(quitAt)),
    [navigation, dismissDayZeroPrompt, quitAt],
  );

  return (
    <Screen
      hero={
        <DayZeroHero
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
