import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { useIsPremium } from '../../../services/store/hooks/premiumHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectReminderSettings } from '../../../services/store/slices/reminderSlice';
import { selectSettings } from '../../../services/store/slices/settingsSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Section } from '../../../shared/components/Section';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { RouteRow } from '../RouteRow';

export function DeviceSection() {
  const settings = useAppStore(selectSettings);
  const updateSettings = useAppStore(state => state.updateSettings);
  const { times } = useAppStore(selectReminderSettings);
  const isPremium = useIsPremium();
  const { formatTime } = useFormatters();

  return (
    <Section title="On this phone">
      <ListGroup>
        <RouteRow
          icon={Bell}
          iconColor="rose"
          title="Reminders"
          description={times.length === 0 ? 'No daily check-in' : times.map(formatTime).join(', ')}
          routeName="Reminders"
        />
        <RouteRow icon={LayoutGrid} iconColor="blue" title="Widgets" routeName="Widgets" />
        <SwitchRow
          icon={Vibrate}
          title="Haptics"
          description="Feel the breathing pace and taps"
          value={settings.isHapticsEnabled}
          onChange={isHapticsEnabled => updateSettings({ isHapticsEnabled })}
        />
        <RouteRow
          icon={Sparkles}
          iconColor="amber"
          title="Premium"
          description={isPremium ? 'Active' : 'Not active'}
          routeName="Paywall"
        />
      </ListGroup>
    </Section>
  );
}
