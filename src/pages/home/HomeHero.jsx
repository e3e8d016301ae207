import { StyleSheet, View } from 'react-native';

import { useProgress, useProgressValue } from '../../services/store/hooks/progressHooks';
import { BaseScene } from '../../shared/components/scene/BaseScene';
import { CountdownScene } from '../../shared/components/scene/CountdownScene';
import { getBaseDayCount } from '../../shared/domain/baseModules';
import { spacing } from '../../shared/theme';
import { CountdownHeading } from './CountdownHeading';
import { ProgressHeading } from './ProgressHeading';
import { ReachedMilestoneButton } from './ReachedMilestoneButton';

export function HomeHero() {
  const progress = useProgress();
  const baseDayCount = useProgressValue(getBaseDayCount);

  return (
    <View style={styles.hero}>
      {progress.hasQuit ? (
        <BaseScene dayCount={baseDayCount} overlay={<ReachedMilestoneButton />}>
          <ProgressHeading progress={progress} />
        </BaseScene>
      ) : (
        <CountdownScene remainingDays={-progress.dayNumber} dayCount={baseDayCount}>
          <CountdownHeading dayNumber={progress.dayNumber} />
        </CountdownScene>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The first cards overlap the scene's shaded foreground.
  hero: { marginBottom: -spacing.xxl },
});
