import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChapterArtwork } from '../../shared/components/chapterArtwork/ChapterArtwork';
import { ScreenHeader } from '../../shared/components/ScreenHeader';

export function MissionHero({ chapter }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top }}>
      <ChapterArtwork chapterId={chapter.id} style={StyleSheet.absoluteFill} />
      <ScreenHeader title={chapter.title} />
      <View style={styles.landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { width: '100%', aspectRatio: 2.6 },
});
