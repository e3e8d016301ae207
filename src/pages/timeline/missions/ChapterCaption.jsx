import { useChapterCounts } from '../../../services/store/hooks/missionHooks';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';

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
