import { StyleSheet, View } from 'react-native';

import {
  ChapterArtwork,
  LANDSCAPE_ASPECT_RATIO,
} from '../../shared/components/chapterArtwork/ChapterArtwork';
import { HeaderSpacer } from '../../shared/components/HeaderSpacer';

export function MissionHero({ day }) {
  return (
    <View>
      <ChapterArtwork day={day} style={StyleSheet.absoluteFill} />
      <HeaderSpacer />
      <View style={styles.landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { width: '100%', aspectRatio: LANDSCAPE_ASPECT_RATIO },
});
