import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestStore } from '../../../test/createTestStore';
import { fakeNativeComponents } from '../../../test/fakes/fakeNativeComponents';
import { StoreContext } from '../../services/store/StoreContext';
import { NativeComponentsContext } from '../../shared/hooks/useNativeComponents';
import { ServicesContext } from '../../shared/hooks/useServices';
import { SOS_ROUTES } from './routes';

const Stack = createNativeStackNavigator();
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders the SOS routes above an empty page, so that a test can pass any route params. */
async function renderSosRoutes() {
  const { store, services } = await createTestStore();
  const navigationRef = createNavigationContainerRef();
  await render(
    <ServicesContext value={services}>
      <NativeComponentsContext value={fakeNativeComponents}>
        <StoreContext value={store}>
          <SafeAreaInsetsContext value={INSETS}>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Empty">{() => null}</Stack.Screen>
                {SOS_ROUTES.map(route => (
                  <Stack.Screen key={route.name} {...route} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </SafeAreaInsetsContext>
        </StoreContext>
      </NativeComponentsContext>
    </ServicesContext>,
  );
  const openMission = params => act(async () => navigationRef.navigate('SosMission', params));
  return { openMission };
}

test('starts the default protocol for an unknown protocolId', async () => {
  const { openMission } = await renderSosRoutes();

  await openMission({ protocolId: 'unknown' });

  expect(screen.getByRole('heading', { name: 'Withdrawal wave' })).toBeOnTheScreen();
});
