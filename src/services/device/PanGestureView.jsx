export function PanGestureView() {
  return null;
}
