import Info from 'lucide-react-native/icons/info';

import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { IconButton } from '../../shared/components/IconButton';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { useIsBeaconUnlocked } from '../common/useIsBeaconUnlocked';
import { SignalList } from './feed/SignalList';
import { LockedState } from './LockedState';

export function BeaconPage({ navigation }) {
  const isUnlocked = useIsBeaconUnlocked();
  const hasAcceptedRules = useAppStore(state => state.records.hasAcceptedBeaconRules);

  function openComposer() {
    if (hasAcceptedRules) {
      navigation.navigate('SignalComposer');
    } else {
      navigation.navigate('BeaconRules', { requiresAcceptance: true });
    }
  }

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
      footer={
        <>
          <Button label="Send a signal" onPress={openComposer} />
          <Button label="Talk to a person" variant="text" onPress={openHelplines} />
        </>
      }
    />
  );
}
