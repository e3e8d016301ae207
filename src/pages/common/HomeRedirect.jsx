import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns to the home page once this page is focused, so a page above it stays open. */
export function HomeRedirect() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // A form beneath this page can block popTo, which would leave this page blank.
      navigation.pop();
      navigation.popTo('Tabs', { screen: 'Home' });
    }, [navigation]),
  );
  return null;
}
