import {
  useIsMissionCompleted,
  useMission,
  useMissionSchedule,
} from '../../services/store/hooks/missionHooks';
import { useProgress } from '../../services/store/hooks/progressHooks';
import { FeaturedMissionCard } from '../common/missions/FeaturedMissionCard';
import { PHASE_LABELS } from '../common/missions/missionLabels';
import { MissionStatusIcon } from '../common/missions/MissionStatusIcon';
import { UnlockCountdown } from '../common/missions/UnlockCountdown';

/** The day on which a slip makes a mission repeat ends within this many days of the slip. */
const DELAY_NOTE_DAYS = 2;
/** Each label leaves room for the duration on its line in a window that is 320 points wide. */
const SHORT_LABELS = { ...PHASE_LABELS, weekly: 'This week', review: 'Another look' };

export function MissionCard() {
  const { phase, missionDay, reviewDay } = useMissionSchedule();
  const mission = useMission(reviewDay ?? missionDay);
  const isCompleted = useIsMissionCompleted(mission.day);
  const { daysOff, progressDays, streakDays } = useProgress();
  const isReview = reviewDay !== null;
  const isDelayed = progressDays < daysOff && streakDays < DELAY_NOTE_DAYS;

  if (isCompleted && !isReview) {
    const prefix = isDelayed ? 'Next one after a clean day, in' : 'Next one in';
    return (
      <FeaturedMissionCard
        mission={mission}
        overline="Mission complete"
        caption={phase === 'daily' && <UnlockCountdown prefix={prefix} day={missionDay + 1} />}
        accessory={<MissionStatusIcon isCompleted />}
      />
    );
  }
  return (
    <FeaturedMissionCard
      mission={mission}
      overline={`${SHORT_LABELS[isReview ? 'review' : phase]} · ${mission.minutes}\u00A0min`}
      accessory={<MissionStatusIcon isCompleted={false} />}
    />
  );
}
