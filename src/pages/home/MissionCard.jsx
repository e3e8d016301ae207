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
const DELAY_NOTE = 'Missions follow clean days.';
/** Each label leaves room for the duration on its line in a window that is 320 points wide. */
const SHORT_LABELS = { ...PHASE_LABELS, weekly: 'This week', review: 'Another look' };

export function MissionCard() {
  const { phase, missionDay, reviewDay } = useMissionSchedule();
  const mission = useMission(reviewDay ?? missionDay);
  const isCompleted = useIsMissionCompleted(mission.day);
  const { daysOff, progressDays, streakDays } = useProgress();
  const isReview = reviewDay !== null;
  const isDelayed = phase === 'daily' && progressDays < daysOff && streakDays < DELAY_NOTE_DAYS;

  if (isCompleted && !isReview) {
    const prefix = isDelayed ? `${DELAY_NOTE} Next one in` : 'Next one in';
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
      caption={isDelayed && DELAY_NOTE}
      accessory={<MissionStatusIcon isCompleted={false} />}
    />
  );
}
