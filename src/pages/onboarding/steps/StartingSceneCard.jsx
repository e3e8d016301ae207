import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { BaseScene } from '../../../shared/components/scene/BaseScene';
import { CountdownScene } from '../../../shared/components/scene/CountdownScene';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { spacing } from '../../../shared/theme';
import { useDayPreview } from '../../common/profileForm/useDayPreview';

function DayHeading({ dayNumber }) {
  const { formatDayNumber } = useFormatters();

  return (
    <Stack accessible gap="xs" style={styles.heading}>
      <Text variant="label">You start on</Text>
      <Text variant="largeTitle">{formatDayNumber(dayNumber)}</Text>
    </Stack>
  );
}

/** Previews the home page's day count and scene for the quit date in `form`. */
export function StartingSceneCard({ form }) {
  const progress = useDayPreview(form);

  if (progress === null) {
    return null;
  }
  const { hasQuit, dayNumber } = progress;
  const heading = <DayHeading dayNumber={dayNumber} />;

  return (
    <Card isPadded={false}>
      {hasQuit ? (
        <BaseScene dayCount={dayNumber}>{heading}</BaseScene>
      ) : (
        <CountdownScene remainingDays={-dayNumber} dayCount={0}>
          {heading}
        </CountdownScene>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
