import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { memo, useState } from 'react';

import { useFormatters } from '../../../shared/hooks/useFormatters';
import { IconBadge } from './ItemBadges';
import { ItemRow } from './ItemRow';
import { SessionSheet } from './SessionSheet';
import { describeSession } from './sessionTexts';

export const SessionRow = memo(function SessionRow({ session, isLast }) {
  const { formatTimeAt } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ItemRow
        badge={<IconBadge icon={LifeBuoy} color="sos" />}
        title="SOS mission"
        timeText={formatTimeAt(session.startedAt, session.utcOffsetMinutes)}
        description={describeSession(session)}
        isLast={isLast}
        accessibilityHint="View or delete this mission"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SessionSheet session={session} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
