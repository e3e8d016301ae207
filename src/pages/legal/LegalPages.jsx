import CircleX from 'lucide-react-native/icons/circle-x';
import Link from 'lucide-react-native/icons/link';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { IconHeading } from '../../shared/components/IconHeading';
import { ListGroup } from '../../shared/components/ListGroup';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { SunriseHero } from '../../shared/components/SunriseHero';
import { Text } from '../../shared/components/Text';
import { PRIVACY_POLICY } from '../../shared/content/legal/privacyPolicy';
import { TERMS } from '../../shared/content/legal/terms';
import { useServices } from '../../shared/hooks/useServices';
import { sizes } from '../../shared/theme';
import { SupportEmailRow } from '../common/SupportEmailRow';
import { DocumentEmblem, LockedPhoneEmblem } from './emblems';

const SECTION_ICONS = {
  availability: { icon: Scale, color: 'blue' },
  beacon: { icon: RadioTower, color: 'violet' },
  cancellation: { icon: CircleX, color: 'blue' },
  deletion: { icon: Trash, color: 'rose' },
  links: { icon: Link, color: 'blue' },
  medical: { icon: Stethoscope, color: 'rose' },
  premium: { icon: Sparkles, color: 'amber' },
  records: { icon: Smartphone, color: 'primary' },
};

function LegalSection({ id, title, paragraphs }) {
  return (
    <Card>
      <IconHeading title={title} size={sizes.smallIconTile} {...SECTION_ICONS[id]} />
      {paragraphs.map(paragraph => (
        <Text key={paragraph} color="textSecondary" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

function LegalScreen({ title, headline, summary, sections, emblem }) {
  const { supportEmail } = useServices();

  return (
    <Screen
      hero={<SunriseHero title={headline} message={summary} emblem={emblem} />}
      header={<ScreenHeader title={title} />}
    >
      {sections.map(section => (
        <LegalSection key={section.id} {...section} />
      ))}
      {supportEmail !== null && (
        <ListGroup>
          <SupportEmailRow supportEmail={supportEmail} />
        </ListGroup>
      )}
    </Screen>
  );
}

export function TermsPage() {
  return <LegalScreen {...TERMS} emblem={<DocumentEmblem />} />;
}

export function PrivacyPage() {
  return <LegalScreen {...PRIVACY_POLICY} emblem={<LockedPhoneEmblem />} />;
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 23 },
});
