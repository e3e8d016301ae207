import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { CHAPTERS } from '../../../shared/content/missions/chapters';
import { colors, sizes, spacing } from '../../../shared/theme';
import { getChapterLabel } from '../../common/missions/missionLabels';
import { ChapterSheet } from './ChapterSheet';

// The selector is fixed above the list, which must keep most of the screen.
const MAX_FONT_SCALE = 1.2;

export function ChapterSelector({ chapter, currentChapter, onSelect }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const index = CHAPTERS.indexOf(chapter);

  return (
    <Row gap="sm" style={styles.selector}>
      <IconButton
        icon={ChevronLeft}
        label="Previous chapter"
        disabled={index === 0}
        onPress={() => onSelect(CHAPTERS[index - 1])}
      />
      <Touchable
        aria-label={`All chapters. Showing ${getChapterLabel(chapter)}, ${chapter.title}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <Row gap="xs">
          <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getChapterLabel(chapter)}
          </Text>
          <ChevronDown size={14} color={colors.primary} />
        </Row>
        <Text variant="headline" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {chapter.title}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next chapter"
        disabled={index === CHAPTERS.length - 1}
        onPress={() => onSelect(CHAPTERS[index + 1])}
      />
      {isSheetOpen && (
        <ChapterSheet
          selectedChapter={chapter}
          currentChapter={currentChapter}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
