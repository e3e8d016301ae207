import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { openLinkRoute } from './linking';
import { renderPageLayout } from './renderPageLayout';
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

function renderLazyPageLayout(layoutProps) {
  return <LazyPage>{renderPageLayout(layoutProps)}</LazyPage>;
}

/** Every mode has the help pages, so a change of mode can leave only those in the stack. */
function restoreInitialRoute(navigation, mode) {
  const { name } = ROUTES_BY_MODE[mode][0];
  const { routes } = navigation.getRootState();
  if (routes[0].name !== name) {
    navigation.reset({ routes: [{ name }, ...routes] });
  }
}

/** `linkRoute` is the result of `useLinkRoute`. */
export function RootNavigator({ linkRoute }) {
  const mode = useAppStore(selectNavigationMode);
  const navigationRef = useNavigationContainerRef();

  useEffect(() => restoreInitialRoute(navigationRef, mode), [navigationRef, mode]);

  useEffect(() => {
    if (linkRoute !== null) {
      openLinkRoute(navigationRef, linkRoute);
    }
  }, [navigationRef, linkRoute]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      initialState={getInitialState(mode, linkRoute)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderLazyPageLayout}>
        {ROUTES_BY_MODE[mode].map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
