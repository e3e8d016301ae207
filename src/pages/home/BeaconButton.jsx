import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { StyleSheet, View } from 'react-native';

import { useIsBeaconUnlocked } from '../../services/store/hooks/useIsBeaconUnlocked';
import { IconButton } from '../../shared/components/IconButton';
import { colors, radii, spacing } from '../../shared/theme';

export function BeaconButton() {
  const navigation = useNavigation();
  const isUnlocked = useIsBeaconUnlocked();

  return (
    <View>
      <IconButton
        icon={RadioTower}
        label={isUnlocked ? 'Beacon' : 'Beacon, locked'}
        onPress={() => navigation.navigate('Beacon')}
      />
      {!isUnlocked && (
        <View aria-hidden style={styles.lockBadge}>
          <Lock size={10} color={colors.text} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lockBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
});
