import { Card } from '../../shared/components/Card';
import { Text } from '../../shared/components/Text';
import { gradients } from '../../shared/theme';

export function ReasonsCard({ reasons }) {
  return (
    <Card accessible gradient={gradients.accent} gap="sm">
      <Text variant="label" color="textOnGradient" align="center">
        Why you’re doing this
      </Text>
      {reasons.map(reason => (
        <Text key={reason} variant="bodyStrong" align="center">
          “{reason}”
        </Text>
      ))}
    </Card>
  );
}
