import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { GradientPath } from '../../../shared/components/svg/GradientPath';
import { colors } from '../../../shared/theme';
import { BADGE_ICONS } from './badgeIcons';
import { EmblemOrnaments } from './EmblemOrnaments';
import { FAMILY_STYLES } from './familyStyles';

const ICON_SIZE_RATIO = 0.28;

const LOCKED_PALETTE = {
  rim: { topColor: colors.track, bottomColor: colors.surface },
  face: { topColor: colors.surface, bottomColor: colors.tabBar },
  iconColor: colors.outline,
};

function getEarnedPalette({ color, shadeColor }, tier) {
  const isFaceLit = tier >= 1;
  return {
    rim: { topColor: color, bottomColor: shadeColor },
    face: { topColor: colors.tabBar, bottomColor: isFaceLit ? shadeColor : colors.surfaceRaised },
    iconColor: tier >= 2 ? colors.text : color,
  };
}

/**
 * The drawing of an item of `listBadges`. It is decorative: the text beside it names the badge.
 * `isTinted` draws the icon and outline of a locked badge in the color of its family.
 */
export function BadgeEmblem({ badge, size, isTinted = false }) {
  const { familyId, iconName, tier, isEarned } = badge;
  const familyStyle = FAMILY_STYLES[familyId];
  const { rim, face, iconColor } = isEarned ? getEarnedPalette(familyStyle, tier) : LOCKED_PALETTE;
  const Icon = BADGE_ICONS[iconName];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-56 -56 112 112">
        {isEarned && <EmblemOrnaments tier={tier} familyStyle={familyStyle} />}
        <GradientPath d={familyStyle.outline} {...rim} />
        <G transform="scale(0.8)">
          <GradientPath d={familyStyle.outline} {...face} />
          <Path
            d={familyStyle.outline}
            fill="none"
            stroke={familyStyle.color}
            strokeOpacity={isEarned || isTinted ? 0.7 : 0.22}
            strokeWidth={1.2}
          />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon
          size={size * ICON_SIZE_RATIO}
          color={isTinted ? familyStyle.color : iconColor}
          strokeWidth={1.8}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
