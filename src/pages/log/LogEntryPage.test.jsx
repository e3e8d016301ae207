import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { createTestStore } from '../../../test/support/createTestStore';
import { PageProviders } from '../../../test/support/PageProviders';
import { LogEntryPage } from './LogEntryPage';

const Stack = createNativeStackNavigator();

test('explains that the entry was deleted when entryId is not in the log', async () => {
  const { store, services } = await createTestStore();

  await render(
    <PageProviders store={store} services={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen
            name="LogEntry"
            component={LogEntryPage}
            initialParams={{ entryId: 'absent' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </PageProviders>,
  );

  expect(screen.getByRole('heading', { name: 'This entry was deleted' })).toBeOnTheScreen();
});
