import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `initialSize` until the view has been laid out. */
export function useLayoutSize(initialSize) {
  const [size, setSize] = useState(initialSize);
  return [size, event => setSize(event.nativeEvent.layout)];
}
