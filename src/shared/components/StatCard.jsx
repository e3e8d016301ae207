import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../theme';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

/** A labeled figure. Cards in a wrapping Row share its width and stack when text is large. */
export function StatCard({ label, value, valueColor = 'text', caption, children, ...cardProps }) {
  return (
    <Card accessible gap="xs" style={styles.card} {...cardProps}>
      <Row gap="xs">
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {cardProps.onPress && <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />}
      </Row>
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
  label: { flexGrow: 1, flexShrink: 1 },
});
