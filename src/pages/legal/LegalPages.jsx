import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { ListGroup } from '../../shared/components/ListGroup';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { PRIVACY_POLICY } from '../../shared/content/legal/privacyPolicy';
import { TERMS } from '../../shared/content/legal/terms';
import { useServices } from '../../shared/hooks/useServices';
import { gradients, spacing } from '../../shared/theme';
import { SupportEmailRow } from '../common/SupportEmailRow';

function LegalSection({ title, paragraphs }) {
  return (
    <Stack style={styles.section}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Stack>
  );
}

function LegalScreen({ title, summary, sections }) {
  const { supportEmail } = useServices();

  return (
    <Screen glow="blue" header={<ScreenHeader title={title} />}>
      <Card gap="sm" gradient={gradients.accent}>
        <Text variant="label" color="textOnGradient">
          In short
        </Text>
        <Text variant="bodyLarge">{summary}</Text>
      </Card>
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

const styles = StyleSheet.create({
  section: { marginVertical: spacing.sm },
  paragraph: { lineHeight: 23 },
});
