import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns to the home page once this page is focused, so a page above it stays open. */
export function HomeRedirect() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.popTo('Tabs', { screen: 'Home' }), [navigation]));
  return null;
}
