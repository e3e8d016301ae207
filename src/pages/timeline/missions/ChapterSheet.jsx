import { StyleSheet } from 'react-native';

import { ChapterArtwork } from '../../../shared/components/chapterArtwork/ChapterArtwork';
import { Sheet } from '../../../shared/components/Sheet';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { CHAPTERS } from '../../../shared/content/missions/chapters';
import { colors, radii, spacing } from '../../../shared/theme';
import { getChapterLabel } from '../../common/missions/missionLabels';
import { ChapterCaption } from './ChapterCaption';

function ChapterOption({ chapter, isSelected, isCurrent, onPress }) {
  const label = getChapterLabel(chapter);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ChapterArtwork day={chapter.firstDay} isThumbnail style={styles.artwork} />
      <Stack fill gap="none">
        <Text variant="label" color={isCurrent ? 'primary' : 'textSecondary'}>
          {isCurrent ? `${label} · Now` : label}
        </Text>
        <Text variant="headline">{chapter.title}</Text>
        <ChapterCaption chapter={chapter} />
      </Stack>
    </Touchable>
  );
}

export function ChapterSheet({ selectedChapter, currentChapter, onSelect, onClose }) {
  function selectChapter(chapter) {
    onSelect(chapter);
    onClose();
  }

  return (
    <Sheet title="Chapters" onClose={onClose}>
      <Stack role="radiogroup" aria-label="Chapters" gap="none">
        {CHAPTERS.map(chapter => (
          <ChapterOption
            key={chapter.id}
            chapter={chapter}
            isSelected={chapter === selectedChapter}
            isCurrent={chapter === currentChapter}
            onPress={() => selectChapter(chapter)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.track },
  artwork: { width: 84, height: 68, borderRadius: radii.sm },
});
