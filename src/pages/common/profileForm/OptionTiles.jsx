import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Landscape } from '../../../shared/components/landscape/Landscape';
import { RadioIcon } from '../../../shared/components/RadioIcon';
import { Row, Stack } from '../../../shared/components/Stack';
import { Drawing } from '../../../shared/components/svg/Drawing';
import { StarField } from '../../../shared/components/svg/StarField';
import { Text } from '../../../shared/components/Text';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { useIsViewportShort } from '../../../shared/hooks/useIsViewportShort';
import { colors, spacing } from '../../../shared/theme';

/** The window width, at a font scale of 1, below which a title would break in two columns. */
const MIN_TWO_COLUMN_WIDTH = 275;

function TileScene({ isSelected, children }) {
  const isViewportShort = useIsViewportShort();

  return (
    <View>
      <Landscape isHighlighted={isSelected}>
        <View style={isViewportShort ? styles.shortSky : styles.sky}>
          <Drawing viewBox="0 0 200 100" preserveAspectRatio="xMidYMid slice">
            <StarField width={200} height={100} />
          </Drawing>
        </View>
      </Landscape>
      <Drawing viewBox="-60 -88 120 94" preserveAspectRatio="xMidYMax meet">
        {children}
      </Drawing>
    </View>
  );
}

function OptionTile({ title, shortTitle = title, description, drawing, isSelected, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  // Two tiles of 40% fit in a row with their gap, and then grow to fill it.
  const flexBasis = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '40%' : '100%';

  return (
    <Card
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      gap="none"
      isPadded={false}
      onPress={onPress}
      style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
    >
      <TileScene isSelected={isSelected}>{drawing}</TileScene>
      <View style={styles.indicator}>
        <RadioIcon isSelected={isSelected} />
      </View>
      <Stack gap="none" style={styles.text}>
        <Text variant="headline">{shortTitle}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Stack>
    </Card>
  );
}

/**
 * A radio group of illustrated tiles. Each of `options` is `{ value, title, description, drawing }`,
 * where `drawing` is an SVG part that stands on the origin. An optional `shortTitle` is displayed in
 * place of a `title` that would wrap.
 */
export function OptionTiles({ label, options, value, onChange }) {
  const playHaptic = useHaptics();

  function selectOption(option) {
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <Row role="radiogroup" aria-label={label} wrap align="stretch">
      {options.map(option => (
        <OptionTile
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  selected: { borderColor: colors.primary },
  sky: { height: 100 },
  shortSky: { height: 36 },
  indicator: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  text: { padding: spacing.md, paddingTop: spacing.sm },
});
