import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../theme';

/** A chevron that extends into the right padding of its Card, leaving the width to the text. */
export function CardChevron() {
  return (
    <View aria-hidden style={styles.chevron}>
      <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -2, marginRight: -10 },
});
