import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '../../../shared/components/Card';
import { StarField } from '../../../shared/components/svg/StarField';
import { Text } from '../../../shared/components/Text';
import { MS_PER_HOUR } from '../../../shared/domain/calendar';
import { spacing } from '../../../shared/theme';
import { DayChart } from './DayChart';
import { CHART_WIDTH } from './dayChartPaths';

const SKY_HEIGHT = 64;
const ILLUSTRATED_ENTRIES = [
  { kind: 'craving', hour: 4, intensity: 6 },
  { kind: 'craving', hour: 8.5, intensity: 10 },
  { kind: 'craving', hour: 14, intensity: 5 },
  { kind: 'craving', hour: 18.5, intensity: 2 },
  { kind: 'win', hour: 16.5 },
  { kind: 'win', hour: 21 },
].map(({ hour, ...entry }) => ({ ...entry, at: hour * MS_PER_HOUR, utcOffsetMinutes: 0 }));

/** The illustration of the empty log, which explains the chart that each day will have. */
export function ChartLegend() {
  return (
    <Card gap="none" style={styles.card}>
      <DayChart entries={ILLUSTRATED_ENTRIES} isHighlighted>
        <View aria-hidden style={styles.sky}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${SKY_HEIGHT}`}>
            <StarField width={CHART_WIDTH} height={SKY_HEIGHT} />
          </Svg>
        </View>
      </DayChart>
      <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
        Cravings are peaks. Wins are stars.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.none, marginBottom: spacing.sm },
  sky: { aspectRatio: CHART_WIDTH / SKY_HEIGHT },
  caption: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
