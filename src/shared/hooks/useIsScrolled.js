import { useState } from 'react';

/** Returns `[isScrolled, onScroll]`. `isScrolled` is true while the list is not at its top. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);
  return [isScrolled, event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)];
}
