import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/theme';

/** The text in the sky of a `Landscape`. `details` are short texts on the line below `title`. */
export function SkyHeading({ title, details }) {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}: ${details.join(', ')}`}
      style={styles.heading}
    >
      <Text variant="headline">{title}</Text>
      <Text variant="caption" color="textOnGradient">
        {details.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md + 2 },
});
