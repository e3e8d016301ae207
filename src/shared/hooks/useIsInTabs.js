import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** Returns true on a page that has the tab bar below it. */
export function useIsInTabs() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
