import { StyleSheet } from 'react-native';

import { useProgressValue } from '../../../services/store/hooks/progressHooks';
import { Card } from '../../../shared/components/Card';
import { BaseScene } from '../../../shared/components/scene/BaseScene';
import { Row } from '../../../shared/components/Stack';
import { Stat } from '../../../shared/components/StatGroup';
import { getBaseDayCount } from '../../../shared/domain/baseModules';
import { colors, spacing } from '../../../shared/theme';

/** The base, best streak and savings of all attempts together. */
export function LifetimeSummary({ bestStreakText, savingsText }) {
  const baseDayCount = useProgressValue(getBaseDayCount);

  return (
    <Card gap="none" isPadded={false} style={styles.card}>
      <BaseScene dayCount={baseDayCount} />
      <Row wrap style={styles.totals}>
        <Stat value={bestStreakText} label="best streak" color="primary" />
        <Stat value={savingsText} label="saved in total" color="amber" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The foreground of the scene ends in `colors.background`.
  card: { backgroundColor: colors.background },
  totals: { padding: spacing.lg, paddingTop: 0 },
});
