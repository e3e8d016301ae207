import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectSettings } from '../../services/store/slices/settingsSlice';
import { IconButton } from '../../shared/components/IconButton';
import { SegmentedProgressBar } from '../../shared/components/ProgressBar';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { sizes, spacing } from '../../shared/theme';

function HapticsToggle() {
  const { isHapticsEnabled } = useAppStore(selectSettings);
  const updateSettings = useAppStore(state => state.updateSettings);

  return (
    <IconButton
      role="switch"
      aria-checked={isHapticsEnabled}
      icon={isHapticsEnabled ? Vibrate : VibrateOff}
      label="Haptics"
      onPress={() => updateSettings({ isHapticsEnabled: !isHapticsEnabled })}
    />
  );
}

export function StepHeader({ protocol, stepIndex }) {
  return (
    <>
      <ScreenHeader title={protocol.title} leadingButton="close" action={<HapticsToggle />} />
      <View style={styles.progress}>
        <SegmentedProgressBar filledCount={stepIndex + 1} segmentCount={protocol.steps.length} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
