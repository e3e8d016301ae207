import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { createTestStore } from '../../../test/createTestStore';
import { StoreContext } from '../../services/store/StoreContext';
import { LogEntryPage } from './LogEntryPage';

const Stack = createNativeStackNavigator();

test('explains that the entry was deleted when entryId is not in the log', async () => {
  const { store } = await createTestStore();

  await render(
    <StoreContext value={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen
            name="LogEntry"
            component={LogEntryPage}
            initialParams={{ entryId: 'absent' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </StoreContext>,
  );

  expect(screen.getByRole('heading', { name: 'This entry was deleted' })).toBeOnTheScreen();
});
