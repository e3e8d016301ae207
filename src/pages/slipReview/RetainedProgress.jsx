import { StyleSheet, View } from 'react-native';

import {
  useProgress,
  useProgressValue,
  useSavings,
} from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { HeaderSpacer } from '../../shared/components/HeaderSpacer';
import { BaseScene } from '../../shared/components/scene/BaseScene';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getBaseDayCount } from '../../shared/domain/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { sizes } from '../../shared/theme';

const DEFAULT_SUMMARY = 'A slip is information. Let’s use it.';

/** Returns `{ title, summary }`. The counters are omitted while they are still 0. */
function useProgressTexts() {
  const { hasQuit, daysOff, cleanDays } = useProgress();
  const savings = useSavings();
  const { currency } = useAppStore(selectProfile);
  const { formatCount, formatDayNumber, formatMoney } = useFormatters();

  if (!hasQuit) {
    return { title: 'Day 0 is still ahead.\nNothing is lost.', summary: DEFAULT_SUMMARY };
  }
  if (daysOff === 0) {
    return { title: 'Still on Day 0.\nYour quit goes on.', summary: DEFAULT_SUMMARY };
  }
  const cleanDaysText = formatCount(cleanDays, 'clean day');
  return {
    title: `Still on ${formatDayNumber(daysOff)}.\nYour base is intact.`,
    summary: `${cleanDaysText} · ${formatMoney(savings, currency)} saved`,
  };
}

/** States what a slip leaves intact. */
export function RetainedProgress({ titleVariant }) {
  const { title, summary } = useProgressTexts();

  return (
    <Stack gap="xs">
      <Text role="heading" variant={titleVariant}>
        {title}
      </Text>
      <Text>{summary}</Text>
    </Stack>
  );
}

/** RetainedProgress in the sky above the user's base. */
export function RetainedProgressHero() {
  const baseDayCount = useProgressValue(getBaseDayCount);

  return (
    <View style={styles.hero}>
      <BaseScene dayCount={baseDayCount}>
        <HeaderSpacer />
        <View style={styles.heading}>
          <RetainedProgress titleVariant="title" />
        </View>
      </BaseScene>
    </View>
  );
}

const styles = StyleSheet.create({
  // The page's content overlaps the scene's empty foreground.
  hero: { marginBottom: -sizes.touchTarget },
  heading: { paddingHorizontal: sizes.screenMargin },
});
