import Phone from 'lucide-react-native/icons/phone';
import Pin from 'lucide-react-native/icons/pin';
import Signpost from 'lucide-react-native/icons/signpost';
import Tag from 'lucide-react-native/icons/tag';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectIfThenPlans } from '../../../services/store/slices/insightSlice';
import { selectActiveCustomTriggers } from '../../../services/store/slices/triggerSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Section } from '../../../shared/components/Section';
import { usePinnedProtocols } from '../protocols/usePinnedProtocols';
import { RouteRow } from '../RouteRow';

function formatItemCount(items) {
  return items.length === 0 ? 'None' : String(items.length);
}

export function SupportSection() {
  const { pinnedProtocols } = usePinnedProtocols();
  const customTriggers = useAppStore(selectActiveCustomTriggers);
  const plans = useAppStore(selectIfThenPlans);

  return (
    <Section title="When a craving hits">
      <ListGroup>
        <RouteRow
          icon={Pin}
          title="Pinned protocols"
          value={formatItemCount(pinnedProtocols)}
          routeName="PinnedProtocols"
        />
        <RouteRow
          icon={Tag}
          iconColor="amber"
          title="Custom triggers"
          value={formatItemCount(customTriggers)}
          routeName="CustomTriggers"
        />
        <RouteRow
          icon={Signpost}
          iconColor="violet"
          title="If-then plans"
          value={formatItemCount(plans)}
          routeName="IfThenPlans"
        />
        <RouteRow
          icon={Phone}
          iconColor="blue"
          title="Talk to a person"
          description="Quitlines and crisis lines"
          routeName="Helplines"
        />
      </ListGroup>
    </Section>
  );
}
