import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useChapterCounts } from '../../common/missions/missionHooks';

export function ChapterCaption({ chapter }) {
  const { completedCount, missionCount } = useChapterCounts(chapter);
  const { formatDayNumber } = useFormatters();
  const countText =
    completedCount === 0 ? `${missionCount} missions` : `${completedCount} of ${missionCount} done`;

  return (
    <Text variant="caption" color="textSecondary">
      {`From ${formatDayNumber(chapter.firstDay)} · ${countText}`}
    </Text>
  );
}
