import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '../../shared/components/RowContent';
import { sizes, spacing } from '../../shared/theme';
import { useNotificationPermission } from '../common/notifications/useNotificationPermission';

/** Explains the system's permission prompt, if finishing setup will open it. */
export function NotificationNote() {
  const { status } = useNotificationPermission();

  if (status !== 'undetermined') {
    return null;
  }
  return (
    <View accessible style={styles.note}>
      <RowContent
        icon={Bell}
        iconColor="violet"
        iconSize={sizes.smallIconTile}
        title="Next: optional notifications"
        titleVariant="captionStrong"
        description="Discreet check-ins and milestones."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.sm },
});
