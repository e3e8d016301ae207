import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Landscape } from '../../../shared/components/landscape/Landscape';
import { StarrySky } from '../../../shared/components/landscape/StarrySky';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/theme';

/** A sample of the chart that each day will have. `layers` are those of a `Landscape`. */
export function ChartLegend({ layers, caption }) {
  return (
    <Card gap="none" isPadded={false}>
      <Landscape {...layers} isHighlighted>
        <StarrySky />
      </Landscape>
      <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
