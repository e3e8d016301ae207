import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Card } from '../../shared/components/Card';
import { Lander } from '../../shared/components/svg/Lander';
import { StarField } from '../../shared/components/svg/StarField';
import { Text } from '../../shared/components/Text';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors, gradients } from '../../shared/theme';

const ILLUSTRATION_WIDTH = 150;
const ILLUSTRATION_HEIGHT = 140;

function DayIllustration({ hasQuit }) {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={ILLUSTRATION_WIDTH} height={ILLUSTRATION_HEIGHT}>
        <StarField width={ILLUSTRATION_WIDTH} height={100} />
        <Circle cx={104} cy={268} r={166} fill={colors.violet} fillOpacity={0.14} />
        <Circle cx={104} cy={268} r={160} fill={colors.surface} />
        <Ellipse
          cx={98}
          cy={123}
          rx={30}
          ry={6}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
        />
        {hasQuit ? (
          <Lander x={98} y={124} scale={1.2} />
        ) : (
          <>
            <Path
              d="M101 94q-3 14-3 29"
              fill="none"
              stroke={colors.violet}
              strokeWidth={1.5}
              strokeDasharray="1 5"
              strokeLinecap="round"
            />
            <Lander x={105} y={70} scale={0.85} rotation={10} hasFlame />
          </>
        )}
      </Svg>
    </View>
  );
}

/** Shows "Day N" beside the lander. `progress` is the result of `calculateQuitProgress`. */
export function DayCard({ overline, progress, caption }) {
  const { formatDayNumber } = useFormatters();

  return (
    <Card accessible gap="xs" gradient={gradients.accent} style={styles.card}>
      <DayIllustration hasQuit={progress.hasQuit} />
      <Text variant="label" color="textOnGradient">
        {overline}
      </Text>
      <Text variant="largeTitle">{formatDayNumber(progress.dayNumber)}</Text>
      <Text variant="caption" color="textOnGradient" style={styles.caption}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: ILLUSTRATION_HEIGHT, justifyContent: 'center', paddingRight: 96 },
  caption: { maxWidth: 180 },
  illustration: { position: 'absolute', right: 0, bottom: 0 },
});
