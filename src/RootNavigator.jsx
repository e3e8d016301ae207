import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { openLinkRoute } from './linking';
import { renderWithErrorBoundary } from './pages/error/renderWithErrorBoundary';
import { ROUTES_BY_MODE } from './routes';
import { useAppStore } from './services/store/hooks/useAppStore';
import { selectProfile } from './services/store/slices/profileSlice';
import { LazyPage } from './shared/components/LazyPage';
import { colors } from './shared/theme';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

function selectNavigationMode(state) {
  if (state.loadStatus !== 'loaded' && state.loadStatus !== 'partial') {
    return 'recovery';
  }
  return selectProfile(state) === null ? 'onboarding' : 'main';
}

/** A launch from the SOS link starts on the mission, so the page beneath it renders only later. */
function getInitialState(mode, linkRoute) {
  if (linkRoute?.name !== 'SosMission') {
    return undefined;
  }
  return { routes: [{ name: ROUTES_BY_MODE[mode][0].name }, linkRoute] };
}

function renderPageLayout(layoutProps) {
  return <LazyPage>{renderWithErrorBoundary(layoutProps)}</LazyPage>;
}

function useLinkNavigation(navigationRef, linkRoute) {
  useEffect(() => {
    if (linkRoute !== null) {
      openLinkRoute(navigationRef, linkRoute);
    }
  }, [navigationRef, linkRoute]);
}

/** `linkRoute` is the result of `useLinkRoute`. */
export function RootNavigator({ linkRoute }) {
  const mode = useAppStore(selectNavigationMode);
  const navigationRef = useNavigationContainerRef();

  useLinkNavigation(navigationRef, linkRoute);
  // A load can fail after a link has opened SOS, and the change of mode closes that page.
  useLinkNavigation(navigationRef, mode === 'recovery' ? linkRoute : null);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      initialState={getInitialState(mode, linkRoute)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderPageLayout}>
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
