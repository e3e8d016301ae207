import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderWithErrorBoundary } from './pages/error/renderWithErrorBoundary';
import { ROUTES_BY_MODE } from './routes';
import { selectProfile } from './services/store/profileSlice';
import { useAppStore } from './services/store/StoreContext';
import { colors } from './shared/theme';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

function selectNavigationMode(state) {
  if (state.loadStatus !== 'loaded') {
    return 'recovery';
  }
  return selectProfile(state) === null ? 'onboarding' : 'main';
}

export function RootNavigator() {
  const mode = useAppStore(selectNavigationMode);

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderWithErrorBoundary}
      >
        {/* navigationKey closes the pages that two modes share when the mode changes. */}
        <Stack.Group navigationKey={mode}>
          {ROUTES_BY_MODE[mode].map(route => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
