import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useProgress } from '../../services/store/progressHooks';
import { colors, radii, sizes } from '../../shared/theme';
import { FeaturedMissionCard } from '../common/missions/FeaturedMissionCard';
import {
  useIsMissionCompleted,
  useMission,
  useMissionSchedule,
} from '../common/missions/missionHooks';
import { PHASE_LABELS } from '../common/missions/missionLabels';
import { UnlockCountdown } from '../common/missions/UnlockCountdown';

/** The day on which a slip makes a mission repeat ends within this many days of the slip. */
const DELAY_NOTE_DAYS = 2;
const DELAY_NOTE = 'Missions follow clean days.';

function StatusIcon({ icon: Icon, backgroundColor }) {
  return (
    <View aria-hidden style={[styles.statusIcon, { backgroundColor }]}>
      <Icon size={sizes.icon} color={colors.background} />
    </View>
  );
}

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
        accessory={<StatusIcon icon={Check} backgroundColor={colors.primary} />}
      />
    );
  }
  return (
    <FeaturedMissionCard
      mission={mission}
      overline={`${isReview ? 'Worth another look' : PHASE_LABELS[phase]} · ${mission.minutes}\u00A0min`}
      caption={isDelayed && DELAY_NOTE}
      accessory={<StatusIcon icon={ArrowRight} backgroundColor={colors.text} />}
    />
  );
}

const styles = StyleSheet.create({
  statusIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
