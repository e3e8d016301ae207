import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useAppStore } from '../../../services/store/StoreContext';
import { Button } from '../../../shared/components/Button';

export function RetryButton() {
  const refreshSignals = useAppStore(state => state.refreshSignals);
  return (
    <Button
      label="Try again"
      icon={RefreshCw}
      variant="secondary"
      isCompact
      onPress={refreshSignals}
    />
  );
}
