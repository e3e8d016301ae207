import { fireEvent, screen } from '@testing-library/react-native';

import { openNewEntry } from '../../../test/flows/openLog';
import { queryButton } from '../../../test/support/queries';
import { pressButton } from '../../../test/support/userActions';

test('a toast is placed above the measured footer', async () => {
  const app = await openNewEntry('slip');
  await fireEvent(queryButton('Save slip').parent, 'layout', {
    nativeEvent: { layout: { height: 94 } },
  });
  app.services.storage.failCalls(['setMany']);

  await pressButton('Save slip');

  expect(screen.getByRole('alert').parent).toHaveStyle({ bottom: 94 });
});
