import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { Landscape } from '../../shared/components/landscape/Landscape';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme';

function describeChange(before, after) {
  if (before === null || after === null) {
    return 'Rate it to learn what works for you.';
  }
  if (after === before) {
    return after === 0 ? 'Calm before and calm now.' : 'No change yet. Some take longer.';
  }
  return after < before
    ? `Down ${before - after} since you started.`
    : `Up ${after - before}. Some peak before they ease.`;
}

/** Draws the ratings `before` and `after`, each null until chosen, as two peaks under `title`. */
export function RatingComparison({ title, before, after }) {
  const peaks = [
    { label: 'Before', xFraction: 0.25, intensity: before ?? 0 },
    { label: 'Now', xFraction: 0.75, intensity: after ?? 0 },
  ];

  return (
    <Card gap="none" style={styles.card}>
      <Landscape peaks={peaks} isHighlighted>
        <Stack gap="none" style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textOnGradient">{describeChange(before, after)}</Text>
        </Stack>
      </Landscape>
      <Row aria-hidden gap="none">
        {peaks.map(({ label }) => (
          <Text
            key={label}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.xs },
  heading: { padding: spacing.lg, paddingBottom: spacing.xs },
  label: { flex: 1, paddingBottom: spacing.sm },
});
