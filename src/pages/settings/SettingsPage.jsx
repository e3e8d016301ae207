import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { selectSettings } from '../../services/store/settingsSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { DataSection } from './data/DataSection';

export function SettingsPage({ navigation }) {
  const settings = useAppStore(selectSettings);
  const updateSettings = useAppStore(state => state.updateSettings);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <Section title="Support">
        <ListGroup>
          <ListRow
            icon={Heart}
            iconColor="rose"
            title="Your reasons"
            description="Why you’re quitting"
            onPress={() => navigation.navigate('Reasons')}
          />
          <ListRow
            icon={Phone}
            iconColor="blue"
            title="Talk to a person"
            description="Quitlines and crisis lines"
            onPress={() => navigation.navigate('Helplines')}
          />
        </ListGroup>
      </Section>
      <Section title="On this phone">
        <ListGroup>
          <ListRow icon={Bell} title="Reminders" onPress={() => navigation.navigate('Reminders')} />
          <ListRow
            icon={LayoutGrid}
            title="Widgets"
            onPress={() => navigation.navigate('Widgets')}
          />
          <ListRow icon={Sparkles} title="Premium" onPress={() => navigation.navigate('Paywall')} />
          <SwitchRow
            icon={Vibrate}
            title="Haptics"
            description="Feel the breathing pace and taps"
            value={settings.isHapticsEnabled}
            onChange={isHapticsEnabled => updateSettings({ isHapticsEnabled })}
          />
        </ListGroup>
      </Section>
      <DataSection />
    </Screen>
  );
}
