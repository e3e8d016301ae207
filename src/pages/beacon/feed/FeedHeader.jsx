import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectFeedStatus } from '../../../services/store/slices/beaconSlice';
import { Notice } from '../../../shared/components/Notice';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { spacing } from '../../../shared/theme';
import { TowerHeading } from './TowerHeading';

const OFFLINE_MESSAGE = 'Beacon unreachable — showing last loaded signals.';

function OfflineNotice() {
  useAnnouncement(OFFLINE_MESSAGE);

  return (
    <View style={styles.notice}>
      <Notice icon={WifiOff} color="amber" message={OFFLINE_MESSAGE} />
    </View>
  );
}

export function FeedHeader() {
  const status = useAppStore(selectFeedStatus);
  const isOffline = status === 'refreshFailed';

  return (
    <>
      <TowerHeading
        caption={status === 'refreshing' ? 'Checking for new signals…' : 'Everyone is anonymous'}
        lampState={isOffline ? 'off' : 'transmitting'}
      />
      {isOffline && <OfflineNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
