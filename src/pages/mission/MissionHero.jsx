import { StyleSheet, View } from 'react-native';

import { ChapterArtwork } from '../../shared/components/chapterArtwork/ChapterArtwork';
import { HeaderSpacer } from '../../shared/components/HeaderSpacer';

export function MissionHero({ chapter }) {
  return (
    <View>
      <ChapterArtwork chapterId={chapter.id} style={StyleSheet.absoluteFill} />
      <HeaderSpacer />
      <View style={styles.landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { width: '100%', aspectRatio: 2.6 },
});
