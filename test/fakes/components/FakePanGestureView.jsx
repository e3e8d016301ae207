export function FakePanGestureView() {
  return null;
}
