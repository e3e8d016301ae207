import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from '../../../../shared/components/scene/palette';
import { buildCirclesPath } from '../../../../shared/components/svg/pathData';
import { colors, shadeColors } from '../../../../shared/theme';

const TOBACCO = { fill: '#C08A5B', seamColor: '#8A5A36' };
const VAPOR_PATH = buildCirclesPath([
  [-17, -64, 3],
  [-27, -58, 6],
  [-36, -61, 8.5],
  [-45, -56, 6],
  [-35, -54, 6],
]);

function CigarettePack() {
  return (
    <G transform="rotate(-7)">
      <Path d="M-16-56h8v14h-8zM-6-66h8v24h-8zM4-53h8v11H4z" fill={PALETTE.hull} />
      <Path d="M-16-57h8v10h-8zM-6-68h8v11h-8zM4-54h8v10H4z" fill={colors.amber} />
      <Rect x={-20} y={-44} width={44} height={45} rx={3} fill={PALETTE.hullShade} />
      <Path d="M-17-44h33V1h-33q-3 0-3-3v-39q0-3 3-3z" fill={PALETTE.hull} />
      <Path d="M-20-34h36v13h-36z" fill={colors.amber} />
      <Path d="M16-34h8v13h-8z" fill={shadeColors.amber} />
      <Path
        d="M-13-13H9M-13-7H1"
        stroke={PALETTE.hullShade}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}

function Vape() {
  return (
    <>
      <Path d={VAPOR_PATH} fill={PALETTE.hull} fillOpacity={0.4} />
      <G transform="translate(8) rotate(-8)">
        <Path d="M-10-50q3-3 3-12 0-3 3-3h8q3 0 3 3 0 9 3 12z" fill={PALETTE.hull} />
        <Rect x={-15} y={-52} width={30} height={53} rx={8} fill={colors.primary} />
        <Path d="M7-52a8 8 0 0 1 8 8v37a8 8 0 0 1-8 8z" fill={shadeColors.primary} />
        <Rect x={-9} y={-25} width={11} height={18} rx={4} fill={PALETTE.recess} />
        <Path d="M-5.5-20h4M-5.5-16h4M-5.5-12h4" stroke={colors.primary} strokeWidth={2} />
        <Path d="M-9-44v11" stroke={PALETTE.hull} strokeWidth={2} strokeLinecap="round" />
      </G>
    </>
  );
}

/** A portion of snus or a nicotine pouch, centered on the origin of `transform`. */
function Sachet({ transform, fill, seamColor }) {
  return (
    <G transform={transform}>
      <Path d="M-13-6q13-3 26 0-1 6 0 12-13 3-26 0 1-6 0-12z" fill={fill} />
      <Path d="M-9.5-5.5v11M9.5-5.5v11" stroke={seamColor} />
    </G>
  );
}

function SnusCan() {
  return (
    <>
      <Ellipse cx={11} cy={-41} rx={25} ry={24} fill={shadeColors.rose} />
      <Ellipse cx={8} cy={-41} rx={25} ry={24} fill={colors.rose} />
      <Ellipse
        cx={8}
        cy={-41}
        rx={17}
        ry={16}
        fill="none"
        stroke={PALETTE.hull}
        strokeWidth={1.5}
      />
      <Path d="M-36-24v14a31 11 0 0 0 62 0v-14z" fill={shadeColors.rose} />
      <Ellipse
        cx={-5}
        cy={-24}
        rx={30}
        ry={10}
        fill={PALETTE.recess}
        stroke={PALETTE.hull}
        strokeWidth={2}
      />
      <Sachet transform="translate(-16 -25) rotate(-14) scale(0.8)" {...TOBACCO} />
      <Sachet transform="translate(7 -24) rotate(12) scale(0.8)" {...TOBACCO} />
    </>
  );
}

function PouchCan() {
  return (
    <>
      <Circle cx={-2} cy={-31} r={30} fill={shadeColors.violet} />
      <Circle cx={-9} cy={-31} r={30} fill={colors.violet} />
      <Circle cx={-9} cy={-31} r={22} fill={PALETTE.hull} />
      <Path d="M-30.2-37h42.4a22 22 0 0 1 0 12h-42.4a22 22 0 0 1 0-12z" fill={shadeColors.violet} />
      <Path
        d="M-20-31H2M-14-18h10"
        stroke={colors.violet}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Sachet
        transform="translate(32 -13) rotate(58)"
        fill={PALETTE.hullShade}
        seamColor={PALETTE.frame}
      />
      <Sachet
        transform="translate(17 -5) rotate(-6)"
        fill={PALETTE.hull}
        seamColor={PALETTE.hullShade}
      />
    </>
  );
}

const DRAWINGS = { cigarette: CigarettePack, vape: Vape, snus: SnusCan, pouch: PouchCan };

/** SVG part: the product of `nicotineType`, about 70 tall, standing on the origin. */
export function ProductDrawing({ nicotineType }) {
  const Product = DRAWINGS[nicotineType];
  return <Product />;
}
