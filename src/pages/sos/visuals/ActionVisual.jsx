import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { colors } from '../../../shared/theme';
import { ACTION_ICONS } from './actionIcons';
import { Sphere } from './gradients';
import { ProgressRing } from './ProgressRing';
import { useStepAnimation } from './useStepAnimation';
import { Layer, VisualFrame } from './VisualFrame';

const PLANET_COLORS = ['#FFF3D6', colors.amber, '#E0784A'];
const ICON_COLOR = '#3A1D08';

// `startAngle` is in degrees, clockwise from the top.
const MOONS = [
  {
    orbitRadius: 91,
    radius: 6,
    periodMs: 9000,
    startAngle: 220,
    stopColors: [colors.text, colors.primary],
  },
  {
    orbitRadius: 110,
    radius: 10,
    periodMs: 15000,
    startAngle: 25,
    stopColors: ['#E4DCFF', '#7A5FE0'],
  },
  {
    orbitRadius: 130,
    radius: 5,
    periodMs: 24000,
    startAngle: 130,
    stopColors: ['#FFE1E6', colors.rose],
  },
];

function MoonLayer({
  moon: { orbitRadius, radius, periodMs, startAngle, stopColors },
  createLoop,
}) {
  const rotate = createLoop(periodMs, fraction => `${startAngle + fraction * 360}deg`);

  return (
    <Layer width={2 * (orbitRadius + radius)} style={{ transform: [{ rotate }] }}>
      <Circle r={orbitRadius} fill="none" stroke={colors.amber} strokeOpacity={0.16} />
      <Sphere cy={-orbitRadius} r={radius} stopColors={stopColors} />
    </Layer>
  );
}

export function ActionVisual({ step }) {
  const { progress, createLoop } = useStepAnimation(step);
  const Icon = ACTION_ICONS[step.iconName];

  return (
    <VisualFrame label="Three moons circling a golden planet">
      <Layer>
        <Glow radiusX={160} color={colors.violet} opacity={0.5} />
        <Glow radiusX={124} color={colors.rose} opacity={1} />
        <Sphere r={72} stopColors={PLANET_COLORS} />
      </Layer>
      {MOONS.map(moon => (
        <MoonLayer key={moon.orbitRadius} moon={moon} createLoop={createLoop} />
      ))}
      <ProgressRing progress={progress} color={colors.amber} />
      <View>
        <Icon size={64} color={ICON_COLOR} strokeWidth={1.6} />
      </View>
    </VisualFrame>
  );
}
