import { useEffect } from 'react';

import { useProgress } from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Button } from '../../shared/components/Button';
import { Screen } from '../../shared/components/Screen';
import { getCompletedTaperPlan } from '../../shared/domain/taperCompletion';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { HomeRedirect } from '../common/HomeRedirect';
import { TaperSummary } from '../common/taper/TaperSummary';
import { DayZeroHero } from './DayZeroHero';
import { NextSteps } from './NextSteps';

export function DayZeroPage({ navigation }) {
  const { quitAt } = useAppStore(selectProfile);
  const { hasQuit, daysOff } = useProgress();
  const hasCompletedTaper = useAppStore(state => getCompletedTaperPlan(state.records) !== null);
  const dismissDayZeroPrompt = useAppStore(state => state.dismissDayZeroPrompt);
  const playHaptic = useHaptics();
  const isLate = daysOff > 0;

  useEffect(() => playHaptic('success'), [playHaptic]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dismissDayZeroPrompt(quitAt)),
    [navigation, dismissDayZeroPrompt, quitAt],
  );

  if (!hasQuit) {
    return <HomeRedirect />;
  }
  return (
    <Screen
      hero={<DayZeroHero quitAt={quitAt} isLate={isLate} />}
      footer={
        <>
          <Button label="Continue" onPress={navigation.goBack} />
          <Button
            label={isLate && !hasCompletedTaper ? 'I didn’t quit that day' : 'I need more time'}
            variant="text"
            onPress={() => navigation.navigate(hasCompletedTaper ? 'TaperExtension' : 'Reschedule')}
          />
        </>
      }
    >
      {hasCompletedTaper && <TaperSummary />}
      <NextSteps isLate={isLate} />
    </Screen>
  );
}
