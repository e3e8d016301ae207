import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../../services/store/slices/profileSlice';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ChapterArtwork } from '../../../shared/components/chapterArtwork/ChapterArtwork';
import { Text } from '../../../shared/components/Text';
import { listChapterMissions } from '../../../shared/content/missions';
import { colors, spacing } from '../../../shared/theme';
import { useScrollToRow } from '../useScrollToRow';
import { ChapterCaption } from './ChapterCaption';
import { MissionRow } from './MissionRow';

/** The current chapter has no artwork here, because the card of the current mission draws it. */
function ChapterStory({ chapter, isCurrent, onShowToday }) {
  return (
    <Card gap="sm" style={styles.story}>
      {!isCurrent && (
        <ChapterArtwork
          day={chapter.firstDay}
          groundColor={colors.surface}
          style={styles.artwork}
        />
      )}
      <ChapterCaption chapter={chapter} />
      <Text>{chapter.story}</Text>
      {!isCurrent && (
        <Button
          label="Back to today"
          icon={LocateFixed}
          variant="secondary"
          isCompact
          onPress={onShowToday}
          style={styles.todayButton}
        />
      )}
    </Card>
  );
}

/** The story and missions of `chapter`. It opens at the current mission if it contains it. */
export function ChapterPath({ chapter, schedule, isCurrent, onShowToday, ref, ...listProps }) {
  const missions = listChapterMissions(chapter.id, useAppStore(selectNicotineType));
  const { scrollProps, onRowLayout } = useScrollToRow(ref);

  return (
    <ScrollView ref={ref} {...listProps} {...scrollProps}>
      <ChapterStory chapter={chapter} isCurrent={isCurrent} onShowToday={onShowToday} />
      {missions.map((mission, index) => (
        <View
          key={mission.day}
          onLayout={mission.day === schedule.scheduledDay ? onRowLayout : undefined}
        >
          <MissionRow
            mission={mission}
            schedule={schedule}
            index={index}
            isLast={index === missions.length - 1}
          />
        </View>
      ))}
      <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
        After Day 0, missions open with your clean days. Earlier ones never expire.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  story: { marginTop: spacing.xs, marginBottom: spacing.sm },
  artwork: { height: 168, marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
  todayButton: { marginTop: spacing.xs },
  footnote: { marginTop: spacing.lg },
});
