import { render, screen } from '@testing-library/react-native';

import { pressElement } from '../../../test/support/userActions';
import { SwitchRow } from './SwitchRow';

function renderRow(props) {
  return render(<SwitchRow title="Haptics" description="Feel the pace" {...props} />);
}

test('is one switch, named by its title', async () => {
  await renderRow({ value: true });

  expect(screen.getByRole('switch')).toHaveAccessibleName('Haptics');
});

test.each([true, false])('exposes the value %s as its checked state', async value => {
  await renderRow({ value });

  expect(screen.getByRole('switch', { checked: value })).toBeOnTheScreen();
});

test.each([true, false])('inverts the value %s when its title is pressed', async value => {
  const onChange = jest.fn();
  await renderRow({ value, onChange });

  await pressElement(screen.getByText('Haptics'));

  expect(onChange.mock.calls).toEqual([[!value]]);
});
