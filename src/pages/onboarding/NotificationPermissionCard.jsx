import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/ListRow';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useNotificationPermission } from './useNotificationPermission';

const CONTENT_BY_STATUS = {
  undetermined: {
    icon: Bell,
    iconColor: 'violet',
    title: 'Optional reminders',
    description: 'Discreet check-ins and milestones.',
    actionLabel: 'Turn on notifications',
  },
  granted: {
    icon: BellRing,
    iconColor: 'primary',
    title: 'Notifications are on',
    description: 'Discreet check-ins and milestones.',
  },
  denied: {
    icon: BellOff,
    iconColor: 'violet',
    title: 'Notifications are off',
    description: 'Landfall works without them. You can allow them later in your phone’s settings.',
  },
  failed: {
    icon: BellOff,
    iconColor: 'amber',
    title: 'Couldn’t turn on notifications',
    description: 'You can finish setup without them.',
    actionLabel: 'Try again',
  },
};

export function NotificationPermissionCard() {
  const { status, isRequesting, requestPermission } = useNotificationPermission();
  const { actionLabel, ...contentProps } = CONTENT_BY_STATUS[status];
  useAnnouncement(status === 'undetermined' ? null : contentProps.title);

  return (
    <Card>
      <RowContent {...contentProps} />
      {actionLabel !== undefined && (
        <Button
          label={actionLabel}
          variant="secondary"
          isCompact
          isLoading={isRequesting}
          onPress={requestPermission}
        />
      )}
    </Card>
  );
}
