import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { GradientPath } from '../../../shared/components/svg/GradientPath';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme';
import { useCountdown } from '../useCountdown';
import { NightSkyLayer } from './NightSkyLayer';
import { ProgressRing } from './ProgressRing';
import { useStepAnimation } from './useStepAnimation';
import { CircularClip, Layer, VisualFrame } from './VisualFrame';

const SKY_COLORS = ['#0B1238', '#1D2F7A', '#4A56B8'];
const WAVE_LAYER_WIDTH = 560;
const WAVE_LAYER_HEIGHT = 140;

// From back to front. `direction` is 1 for rightward and -1 for leftward.
const WAVES = [
  {
    y: -56,
    length: 200,
    amplitude: 11,
    periodMs: 13000,
    direction: 1,
    gradient: { topColor: '#5A62C9', bottomColor: '#232A78' },
  },
  {
    y: -36,
    length: 240,
    amplitude: 14,
    periodMs: 10000,
    direction: -1,
    gradient: { topColor: '#4C8FE6', bottomColor: '#1B3585' },
  },
  {
    y: -10,
    length: 280,
    amplitude: 16,
    periodMs: 8000,
    direction: 1,
    gradient: { topColor: colors.blue, bottomColor: '#1F55AD' },
  },
];

// The water level rises early in the step and then falls, like the urge that it depicts.
const WATER_OFFSET = { inputRange: [0, 0.25, 0.4, 1], outputRange: [24, 0, 0, 60] };

function buildCrestPath({ y, length, amplitude }) {
  const halfWaveCount = Math.ceil((2 * WAVE_LAYER_WIDTH) / length);
  const firstHalfWave = `q${length / 4} ${-2 * amplitude} ${length / 2} 0`;
  return `M${-WAVE_LAYER_WIDTH / 2} ${y}${firstHalfWave}${`t${length / 2} 0`.repeat(halfWaveCount)}`;
}

function WaveLayer({ wave, translateY, createLoop }) {
  const crestPath = buildCrestPath(wave);
  const translateX = createLoop(
    wave.periodMs,
    fraction => (fraction - 0.5) * wave.length * wave.direction,
  );

  return (
    <Layer
      width={WAVE_LAYER_WIDTH}
      height={WAVE_LAYER_HEIGHT}
      style={[styles.wave, { transform: [{ translateX }, { translateY }] }]}
    >
      <GradientPath
        d={`${crestPath}V${WAVE_LAYER_HEIGHT / 2}H${-WAVE_LAYER_WIDTH / 2}Z`}
        {...wave.gradient}
      />
      <Path d={crestPath} fill="none" stroke={colors.text} strokeOpacity={0.3} strokeWidth={1.5} />
    </Layer>
  );
}

function StepCountdown({ endsAt }) {
  const countdown = useCountdown(endsAt);
  return (
    <Text variant="display" style={styles.countdown}>
      {countdown}
    </Text>
  );
}

export function DelayVisual({ step }) {
  const { progress, createLoop } = useStepAnimation(step);
  const translateY = progress.interpolate(WATER_OFFSET);

  return (
    <VisualFrame label="A countdown above waves that rise and then settle">
      <CircularClip>
        <NightSkyLayer stopColors={SKY_COLORS}>
          <Glow y={50} radiusX={130} color={colors.blue} opacity={0.4} />
        </NightSkyLayer>
        {WAVES.map(wave => (
          <WaveLayer key={wave.y} wave={wave} translateY={translateY} createLoop={createLoop} />
        ))}
      </CircularClip>
      <ProgressRing progress={progress} color={colors.blue} />
      <StepCountdown endsAt={step.endsAt} />
    </VisualFrame>
  );
}

const styles = StyleSheet.create({
  wave: { bottom: 0 },
  countdown: { marginBottom: 96, fontVariant: ['tabular-nums'] },
});
