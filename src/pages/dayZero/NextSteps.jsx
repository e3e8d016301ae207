import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { isBaseFromEarlierAttempt } from '../../shared/domain/baseModules';
import { calculateYearlySavings } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';

export function NextSteps({ isLate }) {
  const { currency } = useAppStore(selectProfile);
  const isBaseRetained = useProgressValue(isBaseFromEarlierAttempt);
  const yearlySavings = useProgressValue(calculateYearlySavings);
  const { formatWholeMoney } = useFormatters();

  return (
    <ListGroup>
      <ListRow
        icon={Sunrise}
        iconColor="violet"
        title={isBaseRetained ? 'Your base is still standing' : 'Each clean day rebuilds your base'}
        description="A daily mission guides you."
      />
      {isLate ? (
        <ListRow
          icon={NotebookPen}
          iconColor="blue"
          title={'Used since Day\u00A00?'}
          description="Log a slip. It won’t reset your days."
        />
      ) : (
        <ListRow
          icon={LifeBuoy}
          iconColor="sos"
          title="SOS is one tap away"
          description="Open it whenever a craving hits."
        />
      )}
      {yearlySavings > 0 && (
        <ListRow
          icon={PiggyBank}
          iconColor="amber"
          title={`On track for ${formatWholeMoney(yearlySavings, currency)} a year`}
          description="Watch your savings grow on Bridge."
        />
      )}
    </ListGroup>
  );
}
