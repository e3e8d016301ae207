import Phone from 'lucide-react-native/icons/phone';

import { Notice } from '../../shared/components/Notice';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';

const TITLE = 'Thinking of hurting yourself?';
const MESSAGE = 'Nobody can reply on Beacon. A crisis line can talk with you now.';

export function CrisisNotice() {
  useAnnouncement(`${TITLE} ${MESSAGE}`);

  return <Notice icon={Phone} title={TITLE} message={MESSAGE} />;
}
