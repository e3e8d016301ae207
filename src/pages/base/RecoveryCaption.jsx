import { StyleSheet } from 'react-native';

import { selectNicotineType } from '../../services/store/profileSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { SourceLink } from '../../shared/components/SourceLink';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { BASE_CAPTIONS } from '../../shared/content/baseCaptions';
import { getModuleLevel } from '../../shared/domain/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { spacing } from '../../shared/theme';

/** Follows the current attempt: a level kept from an earlier one says nothing about the body now. */
export function RecoveryCaption({ baseModule, progressDays }) {
  const { formatCount } = useFormatters();
  const nicotineType = useAppStore(selectNicotineType);
  const attemptLevel = getModuleLevel(baseModule, progressDays);
  const { text, source } = BASE_CAPTIONS[baseModule.id][nicotineType][attemptLevel];
  const timeText =
    attemptLevel === 0
      ? 'At the start'
      : `At ${formatCount(baseModule.unlockDays[attemptLevel - 1], 'clean day')}`;

  return (
    <Stack gap="xs" style={!source && styles.spaced}>
      <Text variant="captionStrong" color="textSecondary">
        {attemptLevel < baseModule.level ? `${timeText} of this attempt` : timeText}
      </Text>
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
