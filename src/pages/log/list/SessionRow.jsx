import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { memo, useState } from 'react';

import { useFormatters } from '../../../shared/hooks/useFormatters';
import { IconBadge } from './ItemBadges';
import { ItemRow } from './ItemRow';
import { SessionSheet } from './SessionSheet';
import { describeSession } from './sessionTexts';
import { useProtocolTitle } from './useProtocolTitle';
import { useTriggerText } from './useTriggerText';

export const SessionRow = memo(function SessionRow({ session, isLast }) {
  const { formatTimeAt } = useFormatters();
  const protocolTitle = useProtocolTitle(session.protocolId);
  const triggerText = useTriggerText(session.triggerIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ItemRow
        badge={<IconBadge icon={LifeBuoy} color="sos" />}
        title={protocolTitle === undefined ? 'SOS mission' : `SOS: ${protocolTitle}`}
        timeText={formatTimeAt(session.startedAt, session.utcOffsetMinutes)}
        description={[describeSession(session), triggerText].filter(Boolean).join('\n')}
        isLast={isLast}
        accessibilityHint="View or delete this mission"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SessionSheet session={session} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
