import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useEffect } from 'react';

import { useAppStore } from '../../../services/store/StoreContext';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { toLocalDate } from '../../../shared/domain/calendar';
import { getCompletedPlan } from '../../../shared/domain/taperCompletion';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { useToday } from '../../../shared/hooks/useNow';
import { LandingHero } from './LandingHero';
import { TaperSummary } from './TaperSummary';

function NextSteps({ isLate }) {
  return (
    <ListGroup>
      <ListRow
        icon={Sunrise}
        iconColor="amber"
        title="Each clean day rebuilds your base"
        description="A daily mission guides you."
      />
      {isLate ? (
        <ListRow
          icon={NotebookPen}
          iconColor="blue"
          title="Used since Day 0?"
          description="Log a slip. It won’t reset your days."
        />
      ) : (
        <ListRow
          icon={LifeBuoy}
          iconColor="rose"
          title="SOS is one tap away"
          description="Open it whenever a craving hits."
        />
      )}
    </ListGroup>
  );
}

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
