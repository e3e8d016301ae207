import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { Notice } from '../../shared/components/Notice';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';

const NOTICES_BY_STATUS = {
  pending: {
    icon: Hourglass,
    message: 'Your purchase is pending. Premium unlocks once the store approves it.',
  },
  cancelled: { message: 'Canceled. Nothing has changed.' },
  failed: {
    icon: CircleAlert,
    color: 'amber',
    message: 'The purchase didn’t finish. Try again, or choose Restore if you were charged.',
  },
  inactive: { message: 'This store account has no active subscription to restore.' },
  unknown: {
    icon: CloudOff,
    color: 'amber',
    message: 'Couldn’t reach the store. Check your connection and try again.',
  },
  cacheExpired: {
    icon: CloudOff,
    message:
      'Premium is locked until the store confirms your subscription. Go online to restore it.',
  },
  unavailable: {
    icon: CloudOff,
    color: 'amber',
    message: 'Plans aren’t available right now. Check your connection.',
  },
};

/** Shows and announces the message for `status`, if it has one. */
export function StatusNotice({ status }) {
  const notice = NOTICES_BY_STATUS[status];
  useAnnouncement(notice?.message);
  return notice ? <Notice {...notice} /> : null;
}
