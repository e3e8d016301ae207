import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { Button } from '../../shared/components/Button';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Notice } from '../../shared/components/Notice';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { BEACON_RULES } from '../../shared/content/beaconRules';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useServices } from '../../shared/hooks/useServices';
import { SupportEmailRow } from '../common/SupportEmailRow';

const RULE_ICONS = {
  'eye-off': EyeOff,
  'heart-handshake': HeartHandshake,
  'link-2-off': Link2Off,
  pill: Pill,
};

/** With the route parameter `requiresAcceptance`, accepting the rules opens the composer. */
export function BeaconRulesPage({ navigation, route }) {
  const { supportEmail } = useServices();
  const acceptBeaconRules = useAppStore(state => state.acceptBeaconRules);

  const [handleAccept, isAccepting] = useAsyncAction(async () => {
    const { ok } = await acceptBeaconRules();
    if (ok) {
      navigation.replace('SignalComposer');
    }
  });

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Community rules" />}
      footer={
        route.params?.requiresAcceptance && (
          <Button label="Agree and continue" isLoading={isAccepting} onPress={handleAccept} />
        )
      }
    >
      <PageHeading title="Pilot to pilot" />
      <Notice
        icon={Lock}
        color="primary"
        title="What leaves your phone"
        message="A random ID, your signals with your day and product, and what you support, flag or block. Your log stays on this phone."
      />
      <ListGroup>
        {BEACON_RULES.map(({ iconName, color, title, description }) => (
          <ListRow
            key={title}
            icon={RULE_ICONS[iconName]}
            iconColor={color}
            title={title}
            description={description}
          />
        ))}
      </ListGroup>
      <Notice
        icon={Flag}
        title="If a signal breaks the rules"
        message="Flag it or block its author. Three flags hide it for everyone, and its author can be banned."
      />
      <Section title="Get help">
        <ListGroup>
          <ListRow
            icon={Phone}
            iconColor="blue"
            title="Talk to a person"
            description="Beacon isn’t a crisis service"
            onPress={() => navigation.navigate('Helplines', { isCrisis: true })}
          />
          {supportEmail !== null && <SupportEmailRow supportEmail={supportEmail} />}
        </ListGroup>
      </Section>
    </Screen>
  );
}
