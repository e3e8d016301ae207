import { useProgress } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { METHOD_NAMES } from '../../../shared/content/methodNames';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { DayCard } from '../DayCard';

export function ProfileCard() {
  const { method } = useAppStore(selectProfile);
  const progress = useProgress();
  const { formatCount } = useFormatters();
  const { hasQuit, cleanDays } = progress;
  const progressText =
    cleanDays === 0 ? 'One day at a time' : `${formatCount(cleanDays, 'clean day')} so far`;

  return (
    <DayCard
      overline={METHOD_NAMES[method]}
      progress={progress}
      caption={hasQuit ? progressText : 'Counting down to landfall'}
    />
  );
}
