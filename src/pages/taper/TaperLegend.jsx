import { StyleSheet, View } from 'react-native';

import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { colors, radii } from '../../shared/theme';

const MARKER_SEGMENTS = {
  dot: [{ width: 8, height: 8 }],
  line: [{ width: 14, height: 2 }],
  dashes: new Array(3).fill({ width: 3, height: 2 }),
};

/** `items` are `{ label, color, marker }`, where `marker` is 'dot', 'line' or 'dashes'. */
export function TaperLegend({ items }) {
  return (
    <Row aria-hidden wrap>
      {items.map(({ label, color, marker }) => (
        <Row key={label} gap="none">
          {MARKER_SEGMENTS[marker].map((size, index) => (
            <View key={index} style={[styles.segment, size, { backgroundColor: colors[color] }]} />
          ))}
          <Text variant="caption" color={color} style={styles.label}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { marginRight: 2, borderRadius: radii.pill },
  label: { marginLeft: 3 },
});
