import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../services/store/slices/profileSlice';
import { SourceLink } from '../../shared/components/SourceLink';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { BASE_CAPTIONS } from '../../shared/content/baseCaptions';
import { getModuleLevel } from '../../shared/domain/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { spacing } from '../../shared/theme';

/** Replaces the caption of level 0, which describes an unbuilt module. */
const KEPT_LEVEL_CAPTION = {
  text: 'Your base is still standing, and this level with it. Recovery notes will appear here as your new clean days add up.',
};

/** Follows the current attempt: a level kept from an earlier one says nothing about the body now. */
export function RecoveryCaption({ baseModule, progressDays }) {
  const { formatCount } = useFormatters();
  const nicotineType = useAppStore(selectNicotineType);
  const attemptLevel = getModuleLevel(baseModule, progressDays);
  const isLevelKept = attemptLevel < baseModule.level;
  const { text, source } =
    isLevelKept && attemptLevel === 0
      ? KEPT_LEVEL_CAPTION
      : BASE_CAPTIONS[baseModule.id][nicotineType][attemptLevel];

  return (
    <Stack gap="xs" style={!source && styles.spaced}>
      {isLevelKept && attemptLevel > 0 && (
        <Text variant="captionStrong" color="textSecondary">
          {`At ${formatCount(baseModule.unlockDays[attemptLevel - 1], 'clean day')} of this attempt`}
        </Text>
      )}
      <Stack gap="none">
        <Text>{text}</Text>
        {source && <SourceLink source={source} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
});
