import { StyleSheet, View } from 'react-native';
import { Circle, G } from 'react-native-svg';

import { Card } from '../../../shared/components/Card';
import { Drawing } from '../../../shared/components/svg/Drawing';
import { Glow } from '../../../shared/components/svg/Glow';
import { StarField } from '../../../shared/components/svg/StarField';
import { Text } from '../../../shared/components/Text';
import { colors, gradients, spacing, typography } from '../../../shared/theme';

const ILLUSTRATION_WIDTH = 150;
const ILLUSTRATION_HEIGHT = 112;
const STAR_FIELD_WIDTH = 84;
const MAX_LARGE_VALUE_LENGTH = 8;

function PreviewIllustration({ color, children }) {
  return (
    <View style={styles.illustration}>
      <Drawing viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}>
        <G transform={`translate(${ILLUSTRATION_WIDTH - STAR_FIELD_WIDTH} 0)`}>
          <StarField width={STAR_FIELD_WIDTH} height={80} />
        </G>
        <Glow x={94} y={70} radiusX={66} color={colors[color]} opacity={0.3} />
        <Circle cx={100} cy={246} r={166} fill={colors.violet} fillOpacity={0.14} />
        <Circle cx={100} cy={246} r={160} fill={colors.surface} />
        <G transform="translate(92 97)">{children}</G>
      </Drawing>
    </View>
  );
}

/**
 * Shows what the current input implies, or a dash without a `value`. `drawing` is an SVG part that
 * stands on the origin. Place the card above its fields, where the keyboard cannot cover it.
 */
export function PreviewCard({ overline, value = '—', caption, color, drawing }) {
  return (
    <Card accessible gap="none" gradient={gradients.accent} style={styles.card}>
      <PreviewIllustration color={color}>{drawing}</PreviewIllustration>
      <Text variant="label" color="textOnGradient">
        {overline}
      </Text>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'subtitle' : 'largeTitle'}
        color={color}
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" color="textOnGradient">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: ILLUSTRATION_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'center',
    // A star beside the text would be read as punctuation.
    paddingRight: STAR_FIELD_WIDTH + spacing.md,
  },
  // The same in both variants, so that the fields below do not move while the user types.
  value: { lineHeight: typography.largeTitle.lineHeight },
  illustration: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: ILLUSTRATION_WIDTH,
    height: ILLUSTRATION_HEIGHT,
  },
});
