import Info from 'lucide-react-native/icons/info';

import { useIsBeaconUnlocked } from '../../services/store/hooks/useIsBeaconUnlocked';
import { Button } from '../../shared/components/Button';
import { IconButton } from '../../shared/components/IconButton';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { FeedActions } from './feed/FeedActions';
import { SignalList } from './feed/SignalList';
import { LockedState } from './LockedState';

export function BeaconPage({ navigation }) {
  const isUnlocked = useIsBeaconUnlocked();

  const openRules = () => navigation.navigate('BeaconRules');
  const openHelplines = () => navigation.navigate('Helplines');
  const header = (
    <ScreenHeader
      title="Beacon"
      action={<IconButton icon={Info} label="Community rules" onPress={openRules} />}
    />
  );

  if (!isUnlocked) {
    return (
      <Screen
        glow="violet"
        header={header}
        footer={<Button label="Talk to a person" variant="secondary" onPress={openHelplines} />}
      >
        <LockedState />
      </Screen>
    );
  }
  return (
    <Screen
      glow="violet"
      header={header}
      renderList={listProps => <SignalList {...listProps} />}
      footer={<FeedActions />}
    />
  );
}
