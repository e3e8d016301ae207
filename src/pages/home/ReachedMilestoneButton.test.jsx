import { screen } from '@testing-library/react-native';

import { queryButton } from '../../../test/support/queries';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_MINUTE } from '../../shared/utils/calendar';

test('is absent between milestones', async () => {
  await renderAppOnDay(13);

  expect(queryButton(/reached/)).not.toBeOnTheScreen();
});

test('shows the headline of a milestone when its time arrives', async () => {
  await renderAppOnDay(13.9999);

  await advanceTimers(MS_PER_MINUTE);

  expect(queryButton(/^2 weeks reached\s*Circulation picks up/)).toBeOnTheScreen();
});

test('opens the description of the milestone', async () => {
  await renderAppOnDay(0.02);

  await pressButton(/^20 min reached/);

  expect(screen.getByText(/^About 20 minutes after a cigarette/)).toBeOnTheScreen();
});
