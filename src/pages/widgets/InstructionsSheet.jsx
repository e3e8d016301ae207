import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Section } from '../../shared/components/Section';
import { Sheet } from '../../shared/components/Sheet';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { applyOpacity, colors, radii, spacing } from '../../shared/theme';

function InstructionStep({ stepNumber, text }) {
  return (
    <Row accessible>
      <View style={styles.stepNumber}>
        <Text variant="captionStrong" color="primary">
          {stepNumber}
        </Text>
      </View>
      <Text fill>{text}</Text>
    </Row>
  );
}

export function InstructionsSheet({ guides, onClose }) {
  return (
    <Sheet
      title="Add a widget"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {guides.map(({ title, steps }) => (
        <Section key={title} title={title}>
          {steps.map((text, index) => (
            <InstructionStep key={text} stepNumber={index + 1} text={text} />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    minWidth: spacing.xxxl,
    minHeight: spacing.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.primary, 0.14),
  },
});
