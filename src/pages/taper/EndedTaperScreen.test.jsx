import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { buildTaperRecords } from '../../../test/factories/taper';
import { createTestStore } from '../../../test/support/createTestStore';
import { PageProviders } from '../../../test/support/PageProviders';
import { queryButton } from '../../../test/support/queries';
import { TaperPage } from './TaperPage';

const Stack = createNativeStackNavigator();

function renderTaperPage({ store, services }) {
  return render(
    <PageProviders store={store} services={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Taper" component={TaperPage} />
        </Stack.Navigator>
      </NavigationContainer>
    </PageProviders>,
  );
}

describe('a completed taper', () => {
  async function renderCompletedTaper() {
    const records = buildTaperRecords({ elapsedDays: 7, durationDays: 7, doses: [8] });
    await renderTaperPage(await createTestStore({ records }));
  }

  test.each(['Daily limit from 10 pouches to 0', '7 days', '$0.60 saved', 'Jan 1: 8 of 10'])(
    'shows "%s"',
    async expected => {
      await renderCompletedTaper();

      expect(screen.getByLabelText(expected)).toBeOnTheScreen();
    },
  );

  test('has no editable day', async () => {
    await renderCompletedTaper();

    expect(queryButton(/^Jan 1/)).not.toBeOnTheScreen();
  });
});

test('has a neutral heading if the last logged days were over the limit', async () => {
  const records = buildTaperRecords({ elapsedDays: 7, durationDays: 7, doses: [9, 9, 9, 9, 9] });

  await renderTaperPage(await createTestStore({ records }));

  expect(screen.getByRole('heading', { name: 'End of the plan' })).toBeOnTheScreen();
});

describe('a taper that ended early on its third date', () => {
  async function renderAbandonedTaper() {
    const records = buildTaperRecords({ elapsedDays: 2, doses: [8, 10, 1] });
    const testStore = await createTestStore({ records });
    await testStore.actions.endTaperNow();
    await renderTaperPage(testStore);
  }

  test('shows the limit that it reached', async () => {
    await renderAbandonedTaper();

    expect(screen.getByLabelText('Daily limit from 10 pouches to 9')).toBeOnTheScreen();
  });

  test('excludes that incomplete date from the savings', async () => {
    await renderAbandonedTaper();

    expect(screen.getByLabelText('$0.60 saved')).toBeOnTheScreen();
  });
});
