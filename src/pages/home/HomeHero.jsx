import { useProgress, useProgressValue } from '../../services/store/hooks/progressHooks';
import { BaseScene } from '../../shared/components/scene/BaseScene';
import { CountdownScene } from '../../shared/components/scene/CountdownScene';
import { getBaseDayCount } from '../../shared/domain/baseModules';
import { CountdownHeading } from './CountdownHeading';
import { ProgressHeading } from './ProgressHeading';

export function HomeHero() {
  const progress = useProgress();
  const baseDayCount = useProgressValue(getBaseDayCount);

  if (!progress.hasQuit) {
    return (
      <CountdownScene remainingDays={-progress.dayNumber} dayCount={baseDayCount}>
        <CountdownHeading dayNumber={progress.dayNumber} />
      </CountdownScene>
    );
  }
  return (
    <BaseScene dayCount={baseDayCount}>
      <ProgressHeading progress={progress} />
    </BaseScene>
  );
}
