import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { Text } from '../../shared/components/Text';
import { gradients, spacing } from '../../shared/theme';

export function ReasonsCard({ reasons }) {
  return (
    <Card accessible gradient={gradients.mission} gap="sm" style={styles.card}>
      <Text variant="label" color="textOnGradient" align="center">
        Why you’re doing this
      </Text>
      {reasons.map((reason, index) => (
        <Text key={index} variant="bodyStrong" align="center">
          “{reason}”
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
