import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Card } from './Card';

/** A card of rows with a separator between them. */
export function ListGroup({ children }) {
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.xs },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
});
