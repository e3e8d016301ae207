import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { colors, radii, sizes, spacing } from '../../shared/theme';

/** The SOS button of a page that has no tab bar. */
export function SosPill() {
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint="Opens help for a craving"
      onPress={() => navigation.navigate('Sos')}
      style={styles.pill}
    >
      <Text variant="bodyStrong" color="sos">
        SOS
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.sos,
    backgroundColor: colors.surface,
  },
});
