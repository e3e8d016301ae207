import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Card } from '../../shared/components/Card';
import { Lander } from '../../shared/components/scene/Lander';
import { StarField } from '../../shared/components/scene/StarField';
import { Text } from '../../shared/components/Text';
import { calculateQuitProgress } from '../../shared/domain/progress';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useClockValue } from '../../shared/hooks/useNow';
import { colors, gradients } from '../../shared/theme';

const ILLUSTRATION_WIDTH = 150;
const ILLUSTRATION_HEIGHT = 140;

function getCaption({ hasQuit, dayNumber }) {
  if (!hasQuit) {
    return 'Counting down,\nwith time to prepare.';
  }
  return dayNumber === 0
    ? 'This is landfall.\nYour base starts here.'
    : 'Every day behind you already counts.';
}

function LandingIllustration({ hasLanded }) {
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
        {hasLanded ? (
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

/** Previews the day count that Bridge opens on for `quitAt`. */
export function StartingDayCard({ quitAt }) {
  const { formatDayNumber } = useFormatters();
  const progress = useClockValue(now =>
    calculateQuitProgress({ profile: { quitAt, maxCleanDays: 0 }, logEntries: [] }, now),
  );

  return (
    <Card accessible gap="xs" gradient={gradients.mission} style={styles.card}>
      <LandingIllustration hasLanded={progress.hasQuit} />
      <Text variant="label" color="textOnGradient">
        You start on
      </Text>
      <Text variant="largeTitle">{formatDayNumber(progress.dayNumber)}</Text>
      <Text variant="caption" color="textOnGradient" style={styles.caption}>
        {getCaption(progress)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: ILLUSTRATION_HEIGHT, justifyContent: 'center', paddingRight: 96 },
  caption: { maxWidth: 180 },
  illustration: { position: 'absolute', right: 0, bottom: 0 },
});
