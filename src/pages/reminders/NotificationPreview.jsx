import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectNotificationRecords } from '../../services/store/slices/reminderSlice';
import { Card } from '../../shared/components/Card';
import { Row, Stack } from '../../shared/components/Stack';
import { Lander } from '../../shared/components/svg/Lander';
import { Text } from '../../shared/components/Text';
import { listNotifications } from '../../shared/domain/reminders/notificationSchedule';
import { useClockValue } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { applyOpacity, colors, gradients, radii, spacing } from '../../shared/theme';
import { toLocalDate } from '../../shared/utils/calendar';
import { LockScreenWallpaper } from '../common/notifications/LockScreenWallpaper';

const EMPTY_PREVIEW_TEXTS = {
  caption: 'Nothing scheduled',
  heading: 'All quiet',
  title: 'No reminders ahead',
  body: 'Add a time below for a daily check-in.',
};

function usePreviewTexts() {
  const records = useAppStore(selectNotificationRecords);
  const { formatRelativeDate, formatTimeAt } = useFormatters();

  return useClockValue(now => {
    const [notification] = listNotifications(records, now);
    if (notification === undefined) {
      return EMPTY_PREVIEW_TEXTS;
    }
    const { at, title, body } = notification;
    const dateText = formatRelativeDate(toLocalDate(at), toLocalDate(now));
    return { caption: `Next · ${dateText}`, heading: formatTimeAt(at), title, body };
  });
}

function AppIcon() {
  return (
    <Svg width={40} height={40}>
      <Rect width={40} height={40} rx={10} fill={gradients.accent[0]} />
      <Lander x={20} y={34} scale={0.45} />
    </Svg>
  );
}

/** Draws the next notification on a lock screen. */
export function NotificationPreview() {
  const { caption, heading, title, body } = usePreviewTexts();

  return (
    <Stack gap="sm">
      <Card
        accessible
        role="img"
        aria-label={`${caption}, ${heading}: ${title}, ${body}`}
        gradient={gradients.accent}
        style={styles.lockScreen}
      >
        <LockScreenWallpaper />
        <Stack gap="xs" style={styles.clock}>
          <Text variant="label" color="textOnGradient" align="center">
            {caption}
          </Text>
          <Text variant="largeTitle" align="center">
            {heading}
          </Text>
        </Stack>
        <Row style={styles.notification}>
          <AppIcon />
          <Stack fill gap="none">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textOnGradient">
              {body}
            </Text>
          </Stack>
        </Row>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        Reminders never say what you’re quitting.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  lockScreen: { minHeight: 224, justifyContent: 'space-between', padding: spacing.md },
  clock: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  notification: {
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.overlay,
    backgroundColor: applyOpacity(colors.background, 0.78),
  },
});
