import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../shared/theme';
import { FeaturedMissionCard } from '../common/missions/FeaturedMissionCard';
import {
  useIsMissionCompleted,
  useMission,
  useMissionSchedule,
} from '../common/missions/missionHooks';
import { PHASE_LABELS } from '../common/missions/missionLabels';
import { UnlockCountdown } from '../common/missions/UnlockCountdown';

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
  const isReview = reviewDay !== null;

  if (isCompleted && !isReview) {
    return (
      <FeaturedMissionCard
        mission={mission}
        overline="Mission complete"
        caption={phase === 'daily' && <UnlockCountdown prefix="Next one in" day={missionDay + 1} />}
        accessory={<StatusIcon icon={Check} backgroundColor={colors.primary} />}
      />
    );
  }
  return (
    <FeaturedMissionCard
      mission={mission}
      overline={`${isReview ? 'Worth another look' : PHASE_LABELS[phase]} · ${mission.minutes} min`}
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
