import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { useToast } from '../../shared/components/Toast';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useServices } from '../../shared/hooks/useServices';
import { useNotificationPermission } from '../common/notifications/useNotificationPermission';
import { PermissionCard } from './PermissionCard';

const CONTENT_BY_STATUS = {
  undetermined: {
    icon: Bell,
    iconColor: 'violet',
    title: 'Notifications aren’t on yet',
    description: 'Turn them on to get reminders while Landfall is closed.',
    actionLabel: 'Turn on notifications',
  },
  denied: {
    icon: BellOff,
    iconColor: 'amber',
    title: 'Notifications are off',
    description: 'Check-ins appear inside Landfall until you turn notifications on.',
    actionLabel: 'Open phone settings',
  },
  failed: {
    icon: BellOff,
    iconColor: 'amber',
    title: 'Couldn’t turn on notifications',
    description: 'Your phone didn’t respond. Your reminder times are saved.',
    actionLabel: 'Try again',
  },
  schedulingFailed: {
    icon: BellOff,
    iconColor: 'amber',
    title: 'Couldn’t schedule notifications',
    description: 'Landfall keeps trying. Until it works, check-ins appear inside the app.',
  },
};

/** Explains why the system cannot deliver notifications. Renders nothing while it can. */
export function DeliveryStatus() {
  const { pushGateway } = useServices();
  const showToast = useToast();
  const { status, isRequesting, requestPermission } = useNotificationPermission();
  const hasSchedulingFailed = useAppStore(state => state.hasSchedulingFailed);
  const content =
    CONTENT_BY_STATUS[status === 'granted' && hasSchedulingFailed ? 'schedulingFailed' : status];
  useAnnouncement(content?.title);

  async function openSettings() {
    try {
      await pushGateway.openSettings();
    } catch {
      showToast({
        message: 'Couldn’t open settings. Find Landfall in your phone’s Settings app.',
        isError: true,
      });
    }
  }

  if (content === undefined) {
    return null;
  }
  return (
    <PermissionCard
      {...content}
      isLoading={isRequesting}
      onAction={status === 'denied' ? openSettings : requestPermission}
    />
  );
}
