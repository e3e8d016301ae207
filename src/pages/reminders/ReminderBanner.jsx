import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import {
  selectIsReminderBannerEnabled,
  selectReminderSettings,
  selectRemindersSeenAt,
} from '../../services/store/slices/reminderSlice';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { IconTile } from '../../shared/components/IconTile';
import { findDueCheckIn } from '../../shared/domain/reminders/checkIns';
import { useClockValue } from '../../shared/hooks/clockHooks';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { spacing } from '../../shared/theme';

function CheckInBanner({ checkIn: { at, title, body } }) {
  const navigation = useNavigation();
  const { formatTimeAt } = useFormatters();
  const dismissBanner = useAppStore(state => state.dismissReminderBanner);
  const heading = `${formatTimeAt(at)} reminder`;
  const label = `${heading}: ${title}`;
  useAnnouncement(label);

  function openPage(routeName, params) {
    dismissBanner();
    navigation.navigate(routeName, params);
  }

  return (
    <Banner
      color="primary"
      artwork={
        <View style={styles.icon}>
          <IconTile icon={BellRing} />
        </View>
      }
      heading={heading}
      title={title}
      detail={body}
      aria-label={label}
      accessibilityHint={body}
      onPress={() => openPage('Tabs', { screen: 'Home' })}
      dismissLabel="Dismiss reminder"
      onDismiss={dismissBanner}
      footer={
        <Button
          label="Notification settings"
          variant="secondary"
          isCompact
          onPress={() => openPage('Reminders')}
        />
      }
    />
  );
}

/** Shows the most recent check-in that the system could not deliver, until it is dismissed. */
export function ReminderBanner() {
  const isEnabled = useAppStore(selectIsReminderBannerEnabled);
  const { times } = useAppStore(selectReminderSettings);
  const seenAt = useAppStore(selectRemindersSeenAt);
  const checkIn = useClockValue(now => (isEnabled ? findDueCheckIn({ times, seenAt }, now) : null));

  return checkIn && <CheckInBanner key={checkIn.id} checkIn={checkIn} />;
}

const styles = StyleSheet.create({
  icon: { padding: spacing.sm },
});
