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
      title={`This date unlocks ${formatCount(badgeCount, 'badge')}`}
      message="Check the month and year. Badges stay even if you change the date."
    />
  );
}
