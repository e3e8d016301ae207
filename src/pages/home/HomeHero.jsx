import { useProgress, useProgressValue } from '../../services/store/progressHooks';
import { ApproachScene } from '../../shared/components/scene/ApproachScene';
import { BaseScene } from '../../shared/components/scene/BaseScene';
import { getBaseDayCount } from '../../shared/domain/baseModules';
import { CountdownHeading } from './CountdownHeading';
import { ProgressHeading } from './ProgressHeading';

export function HomeHero() {
  const progress = useProgress();
  const baseDayCount = useProgressValue(getBaseDayCount);

  if (!progress.hasQuit) {
    return (
      <ApproachScene remainingDays={-progress.dayNumber} dayCount={baseDayCount}>
        <CountdownHeading dayNumber={progress.dayNumber} />
      </ApproachScene>
    );
  }
  return (
    <BaseScene dayCount={baseDayCount}>
      <ProgressHeading progress={progress} />
    </BaseScene>
  );
}
