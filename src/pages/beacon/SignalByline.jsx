import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { NICOTINE_TYPE_DETAILS } from '../../shared/content/nicotineTypes';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { applyOpacity, colors, radii, sizes } from '../../shared/theme';

const MAX_FULL_SIZE_LENGTH = 2;

function DayAvatar({ day, color }) {
  const dayText = String(day).replace('-', '−');
  const tint = { borderColor: colors[color], backgroundColor: applyOpacity(colors[color], 0.08) };

  return (
    <View aria-hidden style={[styles.avatar, tint]}>
      <Text
        variant="headline"
        color={color}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        style={dayText.length > MAX_FULL_SIZE_LENGTH && styles.longDay}
      >
        {dayText}
      </Text>
    </View>
  );
}

/** All that a signal reveals about its author. `detail` follows the product; `children` end the row. */
export function SignalByline({ day, nicotineType, isAuthor, detail, children }) {
  const { formatDayNumber } = useFormatters();
  const { title, color } = NICOTINE_TYPE_DETAILS[nicotineType];

  return (
    <Row>
      <DayAvatar day={day} color={color} />
      <Stack accessible fill gap="none">
        <Text variant="bodyStrong">{`${formatDayNumber(day)}${isAuthor ? ' · You' : ''}`}</Text>
        <Text variant="caption" color="textSecondary">{`${title} · ${detail}`}</Text>
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  longDay: { fontSize: 14 },
});
