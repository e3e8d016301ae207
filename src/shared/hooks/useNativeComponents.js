import { createContext, useContext } from 'react';

export const NativeComponentsContext = createContext(null);

/** Returns the `nativeComponents` that the entry point passed to App. */
export function useNativeComponents() {
  return useContext(NativeComponentsContext);
}
