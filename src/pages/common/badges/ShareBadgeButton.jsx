import Share2 from 'lucide-react-native/icons/share-2';

import { Button } from '../../../shared/components/Button';
import { useToast } from '../../../shared/components/Toast';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { formatShareMessage } from './badgeTexts';

/** Opens the system's share dialog with a text about the earned `badge`. */
export function ShareBadgeButton({ badge }) {
  const { sharing } = useServices();
  const formatters = useFormatters();
  const showToast = useToast();

  const [shareBadge] = useAsyncAction(async () => {
    try {
      await sharing.share({ message: formatShareMessage(badge, formatters) });
    } catch {
      showToast({ message: 'Couldn’t share this badge. Try again.', isError: true });
    }
  });

  return <Button label="Share" icon={Share2} variant="secondary" isCompact onPress={shareBadge} />;
}
