import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectFeedStatus } from '../../../services/store/slices/beaconSlice';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { spacing } from '../../../shared/theme';

const OFFLINE_MESSAGE = 'Beacon unreachable — showing last loaded signals.';

function OfflineNotice() {
  useAnnouncement(OFFLINE_MESSAGE);
  return <Notice icon={WifiOff} color="amber" message={OFFLINE_MESSAGE} />;
}

export function FeedHeader() {
  const status = useAppStore(selectFeedStatus);

  return (
    <View style={styles.header}>
      {status === 'refreshFailed' ? (
        <OfflineNotice />
      ) : (
        <Text color="textSecondary">
          {status === 'refreshing'
            ? 'Checking for new signals…'
            : 'Anonymous signals from other pilots'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
});
