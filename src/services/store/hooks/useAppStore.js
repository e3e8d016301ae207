import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** Subscribes to `selector(state)`, which must return a stable reference for unchanged state. */
export function useAppStore(selector) {
  return useStore(useContext(StoreContext), selector);
}
