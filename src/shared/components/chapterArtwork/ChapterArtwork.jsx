import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { SCENE_WIDTH } from '../scene/sceneLayout';
import { GradientPath } from '../svg/GradientPath';
import { StarField } from '../svg/StarField';
import {
  ArrivalScene,
  OrchardScene,
  SettlementScene,
  SummitScene,
  SunriseScene,
} from './dawnScenes';
import { LandingScene, OrbitScene, RadioScene, RepairScene } from './nightScenes';
import { ARTWORK_BOTTOM, Positioned } from './terrain';
import { GreenhouseScene, LakeScene, RiverScene, StormScene, ValleyScene } from './twilightScenes';

const SKY_TOP = -160;
const HEIGHT = ARTWORK_BOTTOM - SKY_TOP;
const FULL_VIEW_BOX = `0 ${SKY_TOP} ${SCENE_WIDTH} ${HEIGHT}`;
const THUMBNAIL_VIEW_BOX = '100 -6 190 150';
const SKY_PATH = 'M0-40H390V132H0z';
const FOREGROUND_PATH = 'M0 140q90 16 195 11t195-13v24H0z';

// `zenith` is behind the status bar and the page title, so it must contrast with white.
const ARTWORK_BY_CHAPTER_ID = {
  preparation: { Scene: OrbitScene, zenith: '#0C0F2E', horizon: '#2A1F66', starOpacity: 1 },
  'chapter-1': { Scene: LandingScene, zenith: '#0C1033', horizon: '#2E2F7C', starOpacity: 1 },
  'chapter-2': { Scene: RepairScene, zenith: '#0A1533', horizon: '#17566F', starOpacity: 1 },
  'chapter-3': { Scene: RadioScene, zenith: '#10143A', horizon: '#595E9E', starOpacity: 0.9 },
  'chapter-4': { Scene: ValleyScene, zenith: '#19164A', horizon: '#9470C4', starOpacity: 0.8 },
  'chapter-5': { Scene: RiverScene, zenith: '#0F1C52', horizon: '#5C93DB', starOpacity: 0.7 },
  'chapter-6': { Scene: GreenhouseScene, zenith: '#0B2140', horizon: '#3FA592', starOpacity: 0.7 },
  'chapter-7': { Scene: StormScene, zenith: '#12172F', horizon: '#4A5A86', starOpacity: 0 },
  'chapter-8': { Scene: LakeScene, zenith: '#232466', horizon: '#E5A9CF', starOpacity: 0.6 },
  'chapter-9': { Scene: ArrivalScene, zenith: '#241A5C', horizon: '#DB6F9C', starOpacity: 0.5 },
  'chapter-10': { Scene: SettlementScene, zenith: '#32206B', horizon: '#F78F7E', starOpacity: 0.4 },
  'chapter-11': { Scene: SummitScene, zenith: '#263585', horizon: '#F7B7A8', starOpacity: 0.3 },
  'chapter-12': { Scene: SunriseScene, zenith: '#3A4199', horizon: '#FFC985', starOpacity: 0.15 },
  maintenance: { Scene: OrchardScene, zenith: '#1B58AE', horizon: '#B5E6F7', starOpacity: 0 },
};

/**
 * A chapter's decorative landscape, cropped from the top to the size in `style`. Its lower edge is
 * `groundColor`, which should be the color below it. `isThumbnail` crops to the subject.
 */
export const ChapterArtwork = memo(function ChapterArtwork({
  chapterId,
  groundColor = colors.background,
  isThumbnail = false,
  style,
}) {
  const { Scene, zenith, horizon, starOpacity } = ARTWORK_BY_CHAPTER_ID[chapterId];

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: zenith }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={isThumbnail ? THUMBNAIL_VIEW_BOX : FULL_VIEW_BOX}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <GradientPath d={SKY_PATH} topColor={zenith} bottomColor={horizon} />
        {!isThumbnail && (
          <Positioned x={0} y={SKY_TOP}>
            <StarField width={SCENE_WIDTH} height={HEIGHT} opacity={starOpacity} />
          </Positioned>
        )}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
        <Path d={FOREGROUND_PATH} fill={groundColor} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
