import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

/**
 * A View that calls `onPan({ x, y })`, in its own coordinates, at touch-down and on each move, and
 * `onPanEnd()` when the touch ends or is cancelled.
 */
export function PanGestureView({ onPan, onPanEnd, ...viewProps }) {
  const reportPosition = ({ x, y }) => onPan({ x, y });
  const gesture = usePanGesture({
    // Activates on the first move, before an enclosing ScrollView can claim the touch.
    minDistance: 0,
    onBegin: reportPosition,
    onUpdate: reportPosition,
    onFinalize: () => onPanEnd(),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
