import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Renders `children` from the first time that their route is focused. */
export function LazyPage({ children }) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);

  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  return hasBeenFocused ? children : null;
}
