import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { colors } from '../../../shared/theme';
import { Radar } from '../run/Radar';

function IdleRadar({ icon: Icon }) {
  return (
    <View aria-hidden style={styles.radar}>
      <Radar />
      <View>
        <Icon size={36} color={colors.blue} />
      </View>
    </View>
  );
}

/** Explains why a run has no result. */
export function UncountedScreen({ icon, title, message, onRestart }) {
  useAnnouncement(title);

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader leadingButton="close" />}
      footer={<Button label="Try again" onPress={onRestart} />}
    >
      <EmptyState illustration={<IdleRadar icon={icon} />} title={title} message={message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  radar: {
    width: 220,
    height: 220,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
