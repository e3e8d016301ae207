import { Card } from '../../shared/components/Card';
import { ListGroup } from '../../shared/components/ListGroup';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Text } from '../../shared/components/Text';
import { PRIVACY_POLICY } from '../../shared/content/legal/privacyPolicy';
import { TERMS } from '../../shared/content/legal/terms';
import { useServices } from '../../shared/hooks/useServices';
import { SupportEmailRow } from '../common/SupportEmailRow';

function LegalSection({ title, paragraphs }) {
  return (
    <Card gap="sm">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

function LegalScreen({ title, summary, sections }) {
  const { supportEmail } = useServices();

  return (
    <Screen glow="blue" header={<ScreenHeader />}>
      <PageHeading title={title} description={summary} />
      {sections.map(section => (
        <LegalSection key={section.title} {...section} />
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
  return <LegalScreen {...TERMS} />;
}

export function PrivacyPage() {
  return <LegalScreen {...PRIVACY_POLICY} />;
}
