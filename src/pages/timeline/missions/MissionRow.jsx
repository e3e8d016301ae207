import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useIsMissionCompleted } from '../../../services/store/hooks/missionHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectReflectionsByDay } from '../../../services/store/slices/missionSlice';
import { ChapterArtwork } from '../../../shared/components/chapterArtwork/ChapterArtwork';
import { RowContent } from '../../../shared/components/RowContent';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { isMissionUnlocked } from '../../../shared/domain/missions/missionSchedule';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, spacing } from '../../../shared/theme';
import { FeaturedMissionCard } from '../../common/missions/FeaturedMissionCard';
import { PHASE_LABELS } from '../../common/missions/missionLabels';
import { MissionStatusIcon } from '../../common/missions/MissionStatusIcon';
import { UnlockCountdown } from '../../common/missions/UnlockCountdown';
import { CurrentMarker, PathMarker } from '../PathMarker';
import { PathRow } from '../PathRow';

function LockedRow({ mission: { day, title }, schedule, ...pathProps }) {
  const dayText = useFormatters().formatDayNumber(day);

  return (
    <View accessible aria-label={`${title}, ${dayText}, locked`}>
      <PathRow marker={<PathMarker variant="locked" />} isTraveled={false} {...pathProps}>
        <Text color="textSecondary">{title}</Text>
        <Text variant="caption" color="textPlaceholder">
          {day === schedule.currentDay + 1 ? (
            <UnlockCountdown prefix={`${dayText} · Opens in`} day={day} />
          ) : (
            dayText
          )}
        </Text>
      </PathRow>
    </View>
  );
}

function MissionArtwork({ day, isCompleted }) {
  return (
    <View style={styles.artwork}>
      <ChapterArtwork day={day} groundColor={colors.transparent} style={styles.landscape} />
      <View style={styles.statusIcon}>
        <MissionStatusIcon isCompleted={isCompleted} />
      </View>
    </View>
  );
}

function UnlockedRow({ mission, schedule, ...pathProps }) {
  const { day, title, minutes } = mission;
  const navigation = useNavigation();
  const isCompleted = useIsMissionCompleted(day);
  const hasReflection = useAppStore(state => selectReflectionsByDay(state).has(day));
  const { formatDayNumber } = useFormatters();
  const statusText = `${formatDayNumber(day)} · ${isCompleted ? 'Done' : `${minutes} min`}`;
  const caption = hasReflection ? `${statusText} · Reflection` : statusText;

  if (day === schedule.scheduledDay) {
    return (
      <PathRow marker={<CurrentMarker />} isTraveled {...pathProps}>
        <FeaturedMissionCard
          mission={mission}
          overline={isCompleted ? 'Mission complete' : PHASE_LABELS[schedule.phase]}
          caption={caption}
          artwork={<MissionArtwork day={day} isCompleted={isCompleted} />}
        />
      </PathRow>
    );
  }
  return (
    <Touchable onPress={() => navigation.navigate('Mission', { day })}>
      <PathRow
        marker={<PathMarker variant={isCompleted ? 'completed' : 'available'} />}
        isTraveled={day < schedule.scheduledDay}
        {...pathProps}
      >
        <RowContent title={title} description={caption} trailingIcon={ChevronRight} />
      </PathRow>
    </Touchable>
  );
}

/** Takes `mission`, the `schedule` from `getMissionSchedule`, and PathRow's `index` and `isLast`. */
export function MissionRow(props) {
  const isUnlocked = isMissionUnlocked(props.mission.day, props.schedule.currentDay);
  // A completed mission stays open when `quitAt` moves later.
  const isCompleted = useIsMissionCompleted(props.mission.day);
  return isUnlocked || isCompleted ? <UnlockedRow {...props} /> : <LockedRow {...props} />;
}

const styles = StyleSheet.create({
  artwork: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
  landscape: { width: '100%', aspectRatio: 2.4 },
  statusIcon: { position: 'absolute', right: spacing.md, bottom: -spacing.sm },
});
