import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { useIsBeaconUnlocked } from '../../services/store/hooks/useIsBeaconUnlocked';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Button } from '../../shared/components/Button';
import { Text } from '../../shared/components/Text';
import { getBeaconUnlockTimestamp } from '../../shared/domain/beacon/beacon';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors } from '../../shared/theme';
import { toLocalDate } from '../../shared/utils/calendar';
import { FEATURE_LINKS } from './missionFeatures';

function BeaconLockedNote() {
  const unlockDate = toLocalDate(getBeaconUnlockTimestamp(useAppStore(selectProfile)));
  const dateText = useFormatters().formatInlineDate(unlockDate, useToday());

  return (
    <Text variant="caption" color="textOnGradient">
      {`Beacon opens ${dateText}. This mission stays in Journey, so you can finish it then.`}
    </Text>
  );
}

/** `feature` is a key of FEATURE_LINKS. */
export function FeatureLink({ feature }) {
  const navigation = useNavigation();
  const isBeaconUnlocked = useIsBeaconUnlocked();
  const { label, navigationAction } = FEATURE_LINKS[feature];

  if (feature === 'beacon' && !isBeaconUnlocked) {
    return <BeaconLockedNote />;
  }
  return (
    <Button
      label={label}
      icon={ArrowUpRight}
      variant="secondary"
      isCompact
      style={styles.button}
      onPress={() => navigation.dispatch(navigationAction)}
    />
  );
}

const styles = StyleSheet.create({
  // The default fill of a secondary button is too close to the card's gradient.
  button: { backgroundColor: colors.overlay },
});
