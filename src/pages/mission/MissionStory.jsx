import { StyleSheet, View } from 'react-native';

import { Text } from '../../shared/components/Text';
import { colors, spacing } from '../../shared/theme';

/** Styles the `story` of a mission as a quotation, so that it is not mistaken for advice. */
export function MissionStory({ story }) {
  return (
    <View accessible aria-label={`Story: ${story}`} style={styles.quotation}>
      <Text color="textOnGradient">{story}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: {
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.violet,
  },
});
