import { StyleSheet } from 'react-native';

import { Landscape } from '../../shared/components/landscape/Landscape';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme';

function describeChange(before, after) {
  if (before === null) {
    return 'Rate how strong it was before.';
  }
  if (after === null) {
    return 'And how strong is it now?';
  }
  if (after === before) {
    return after === 0 ? 'Calm before and calm now.' : 'No change yet. Some take longer.';
  }
  return after < before
    ? `Down ${before - after} since you started.`
    : `Up ${after - before}. Some peak before they ease.`;
}

/** Draws a peak under `title` for each of the ratings `before` and `after` that is not null. */
export function RatingComparison({ title, before, after }) {
  const peaks = [
    { xFraction: 0.25, intensity: before },
    { xFraction: 0.75, intensity: after },
  ].filter(peak => peak.intensity !== null);

  return (
    <Landscape peaks={peaks} isHighlighted>
      <Stack gap="xs" style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textOnGradient">{describeChange(before, after)}</Text>
      </Stack>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.lg, paddingBottom: spacing.sm },
});
