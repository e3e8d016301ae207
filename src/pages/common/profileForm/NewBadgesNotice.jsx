import Award from 'lucide-react-native/icons/award';

import { Notice } from '../../../shared/components/Notice';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** Warns that the badges which a past quit date awards are permanent. */
export function NewBadgesNotice({ badgeCount }) {
  const { formatCount } = useFormatters();

  return (
    <Notice
      icon={Award}
      color="amber"
      title={`This awards ${formatCount(badgeCount, 'badge')} for good`}
      message="Check the date and year. Correcting them later won’t take a badge back."
    />
  );
}
