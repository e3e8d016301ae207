import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Landscape } from '../../../shared/components/landscape/Landscape';
import { StarrySky } from '../../../shared/components/landscape/StarrySky';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/theme';

const PEAKS = [
  { xFraction: 0.17, intensity: 6 },
  { xFraction: 0.35, intensity: 10 },
  { xFraction: 0.58, intensity: 5 },
  { xFraction: 0.77, intensity: 2 },
];
const STARS = [{ xFraction: 0.69 }, { xFraction: 0.88 }];

/** The illustration of the empty log, which explains the chart that each day will have. */
export function ChartLegend() {
  return (
    <Card gap="none" style={styles.card}>
      <Landscape peaks={PEAKS} stars={STARS} isHighlighted>
        <StarrySky />
      </Landscape>
      <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
        Cravings are peaks. Wins are stars.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.none, marginBottom: spacing.sm },
  caption: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
