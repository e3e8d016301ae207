import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

/** A labeled figure. Cards in a wrapping Row share its width and stack when text is large. */
export function StatCard({ label, value, valueColor = 'text', caption, children, ...cardProps }) {
  return (
    <Card accessible gap="xs" style={styles.card} {...cardProps}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="subtitle" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '47%' },
});
