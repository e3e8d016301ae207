import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from '../../shared/components/scene/palette';
import { Glow } from '../../shared/components/svg/Glow';
import { colors } from '../../shared/theme';

/** SVG part: a phone with a padlock on its screen, standing on the origin. */
export function LockedPhoneEmblem() {
  return (
    <>
      <Glow radiusX={70} radiusY={14} color={colors.primary} opacity={0.5} />
      <Rect x={-27} y={-96} width={54} height={96} rx={11} fill={PALETTE.hull} />
      <Rect x={-23.5} y={-92.5} width={47} height={89} rx={8} fill={PALETTE.recess} />
      <Glow y={-46} radiusX={23} radiusY={36} color={colors.primary} opacity={0.5} />
      <G fill="none" strokeLinecap="round">
        <Path d="M-5-87H5M-8-9H8" stroke={PALETTE.frame} strokeWidth={2.5} />
        <Path d="M-8-52v-6a8 8 0 0 1 16 0v6" stroke={PALETTE.hull} strokeWidth={3.5} />
        <Rect x={-14} y={-53} width={28} height={22} rx={5} fill={colors.primary} />
        <Path d="M0-45v6" stroke={PALETTE.recess} strokeWidth={4} />
      </G>
    </>
  );
}

/** SVG part: a sealed document, standing on the origin. */
export function DocumentEmblem() {
  return (
    <>
      <Glow radiusX={76} radiusY={14} color={colors.violet} opacity={0.6} />
      <Rect
        x={-30}
        y={-88}
        width={66}
        height={86}
        rx={7}
        fill={PALETTE.frame}
        transform="rotate(6)"
      />
      <Path d="M-28-92h42l19 19v66q0 7-7 7h-54q-7 0-7-7v-78q0-7 7-7z" fill={PALETTE.hull} />
      <Path d="M14-92l19 19H20q-6 0-6-6z" fill={PALETTE.hullShade} />
      <Circle cx={14} cy={-19} r={11} fill={colors.primary} />
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-24-75H-2" stroke={colors.violet} strokeWidth={5} />
        <Path d="M-24-60h45M-24-50h45M-24-40H6M-24-19h17" stroke={PALETTE.hullShade} />
        <Path d="M9-19l4 4 6-8" stroke={PALETTE.recess} strokeWidth={2.5} />
      </G>
    </>
  );
}
