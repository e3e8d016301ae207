import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getSceneChapter } from '../../domain/missions/missions';
import { colors } from '../../theme';
import { getLighting } from '../scene/lighting';
import { SCENE_WIDTH } from '../scene/sceneLayout';
import { Sky } from '../scene/Sky';
import { GreenhouseScene, RiverScene, StormScene, ValleyScene } from './goldenHourScenes';
import {
  ArrivalScene,
  LakeScene,
  LastStarScene,
  OrchardScene,
  SettlementScene,
  SummitScene,
} from './morningScenes';
import { LandingScene, OrbitScene, RadioScene, RepairScene } from './sunriseScenes';
import { ARTWORK_BOTTOM } from './terrain';

const SKY_TOP = -160;
const FULL_VIEW_BOX = `0 ${SKY_TOP} ${SCENE_WIDTH} ${ARTWORK_BOTTOM - SKY_TOP}`;
const THUMBNAIL_VIEW_BOX = '90 -6 190 150';
const FOREGROUND_PATH = 'M0 140q90 16 195 11t195-13v24H0z';

/** The aspect ratio of the landscape. Above it, the sky has 4.5:1 contrast with `colors.text`. */
export const LANDSCAPE_ASPECT_RATIO = SCENE_WIDTH / ARTWORK_BOTTOM;

const SCENES_BY_CHAPTER_ID = {
  preparation: OrbitScene,
  'chapter-1': LandingScene,
  'chapter-2': RepairScene,
  'chapter-3': RadioScene,
  'chapter-4': ValleyScene,
  'chapter-5': RiverScene,
  'chapter-6': GreenhouseScene,
  'chapter-7': StormScene,
  'chapter-8': LakeScene,
  'chapter-9': ArrivalScene,
  'chapter-10': SettlementScene,
  'chapter-11': SummitScene,
  'chapter-12': LastStarScene,
  maintenance: OrchardScene,
};

/**
 * The decorative landscape of the chapter that contains `day`, under the base's sky for that day.
 * It is cropped from the top to the size in `style`, or to its subject if `isThumbnail`. Its lower
 * edge is `groundColor`, which should be the color below it.
 */
export const ChapterArtwork = memo(function ChapterArtwork({
  day,
  groundColor = colors.background,
  isThumbnail = false,
  style,
}) {
  const Scene = SCENES_BY_CHAPTER_ID[getSceneChapter(day).id];
  const dayCount = Math.max(day, 0);
  const lighting = getLighting(dayCount);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={isThumbnail ? THUMBNAIL_VIEW_BOX : FULL_VIEW_BOX}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Sky lighting={lighting} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene dayCount={dayCount} lighting={lighting} />
        </G>
        <Path d={FOREGROUND_PATH} fill={groundColor} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
