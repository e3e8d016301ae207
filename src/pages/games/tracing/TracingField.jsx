import { StyleSheet, View } from 'react-native';

import { FIELD_SIZE } from '../../../shared/domain/games/tracingPaths';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { useNativeComponents } from '../../../shared/hooks/useNativeComponents';
import { sizes } from '../../../shared/theme';
import { StarBackdrop } from '../StarBackdrop';
import { CourseDrawing } from './CourseDrawing';
import { MovingComet } from './MovingComet';

/** `onPointerChange` receives the touch position in field units, or null when the touch ends. */
export function TracingField({ course, distance, runStore, onPointerChange }) {
  const { PanGestureView } = useNativeComponents();
  const [{ width, height }, onLayout] = useLayoutSize(FIELD_SIZE);
  const scale = Math.min(width / FIELD_SIZE.width, height / FIELD_SIZE.height);

  return (
    <View onLayout={onLayout} style={styles.field}>
      <StarBackdrop />
      <CourseDrawing course={course} />
      <MovingComet course={course} distance={distance} runStore={runStore} scale={scale} />
      <PanGestureView
        accessible
        role="img"
        aria-label={`A comet on its course. ${course.description}.`}
        accessibilityHint="Tracing is played by sight. Mind Clear works with a screen reader."
        onPan={({ x, y }) =>
          onPointerChange({ x: (x - width / 2) / scale, y: (y - height / 2) / scale })
        }
        onPanEnd={() => onPointerChange(null)}
        style={styles.touchArea}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginHorizontal: -sizes.screenMargin },
  touchArea: { flex: 1 },
});
