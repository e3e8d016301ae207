import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestStore } from '../../../test/createTestStore';
import { buildSosSession } from '../../../test/factories/records';
import { NOW } from '../../../test/factories/time';
import { fakeNativeComponents } from '../../../test/fakes/fakeNativeComponents';
import { pressButton } from '../../../test/userActions';
import { StoreContext } from '../../services/store/StoreContext';
import { NativeComponentsContext } from '../../shared/hooks/useNativeComponents';
import { ServicesContext } from '../../shared/hooks/useServices';
import { SOS_ROUTES } from './routes';

const Stack = createNativeStackNavigator();
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders the SOS routes above an empty page, so that a test can pass any route params. */
async function renderSosRoutes(records) {
  const { store, services, getRecords } = await createTestStore({ records });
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
  return { getRecords, openMission };
}

test('starts the default protocol for an unknown protocolId', async () => {
  const { openMission } = await renderSosRoutes();

  await openMission({ protocolId: 'unknown' });

  expect(screen.getByRole('heading', { name: 'Withdrawal wave' })).toBeOnTheScreen();
});

describe('with source "widget"', () => {
  test('records one widget session when it is opened twice', async () => {
    const { openMission, getRecords } = await renderSosRoutes();

    await openMission({ source: 'widget' });
    await openMission({ source: 'widget' });

    expect(getRecords().sosSessions).toMatchObject([{ source: 'widget' }]);
  });

  test('resumes a session that was running when the app was terminated', async () => {
    const session = buildSosSession({
      protocolId: 'stress-spike',
      startedAt: NOW - 70_000,
      endedAt: null,
      outcome: 'abandoned',
    });
    const { openMission } = await renderSosRoutes({ sosSessions: [session] });

    await openMission({ source: 'widget' });

    expect(screen.getByText('Step 2 of 4 · 1:50 left')).toBeOnTheScreen();
  });

  test('opens the tiles in one press', async () => {
    const { openMission } = await renderSosRoutes();
    await openMission({ source: 'widget' });

    await pressButton('Pick another');

    expect(screen.getByRole('heading', { name: 'What’s pulling at you?' })).toBeOnTheScreen();
  });
});
