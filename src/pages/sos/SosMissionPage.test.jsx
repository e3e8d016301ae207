import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';

import { createTestStore } from '../../../test/support/createTestStore';
import { PageProviders } from '../../../test/support/PageProviders';
import { SOS_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

/** Renders the SOS routes above an empty page, so that a test can pass any route params. */
async function renderSosRoutes() {
  const { store, services } = await createTestStore();
  const navigationRef = createNavigationContainerRef();
  await render(
    <PageProviders store={store} services={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Empty">{() => null}</Stack.Screen>
          {SOS_ROUTES.map(route => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </PageProviders>,
  );
  const openMission = params => act(async () => navigationRef.navigate('SosMission', params));
  return { openMission };
}

test('starts the default protocol for an unknown protocolId', async () => {
  const { openMission } = await renderSosRoutes();

  await openMission({ protocolId: 'unknown' });

  expect(screen.getByRole('heading', { name: 'Withdrawal wave' })).toBeOnTheScreen();
});
