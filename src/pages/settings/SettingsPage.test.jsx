import { screen } from '@testing-library/react-native';

import packageConfig from '../../../package.json';
import { buildTaperRecords } from '../../../test/factories/taper';
import { openSettings, openSettingsRow } from '../../../test/flows/openSettings';
import { queryButton } from '../../../test/support/queries';
import { pressButton, setSwitch } from '../../../test/support/userActions';

test('keeps haptics disabled after a restart', async () => {
  const app = await openSettings();

  await setSwitch('Haptics', false);
  await app.restartApp();
  await pressButton('Settings');

  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('shows an error when a write fails', async () => {
  const app = await openSettings();
  app.services.storage.failCalls(['setMany']);

  await setSwitch('Haptics', false);

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

test.each(['Your reasons', 'Talk to a person', 'If-then plans', 'Sources'])(
  'opens the page "%s"',
  async rowTitle => {
    await openSettingsRow(rowTitle);

    expect(screen.getByRole('heading', { name: rowTitle })).toBeOnTheScreen();
  },
);

test.each([
  'Product and amount Cigarettes · 10 a day',
  'Price $10.00 per pack',
  'Quit date Jan 8, 2027',
  'Reminders 9:00 am',
  'Premium Not active',
])('shows the current value in the row "%s"', async name => {
  await openSettings();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('shows a weekly amount of 0.25 without rounding', async () => {
  await openSettings({ profile: { nicotineType: 'vape', baselineDaily: 0.25 / 7 } });

  expect(queryButton('Product and amount Vapes · 0.25 devices a week')).toBeOnTheScreen();
});

test('shows the version of package.json', async () => {
  await openSettings();

  expect(screen.getByText(packageConfig.version)).toBeOnTheScreen();
});

test('offers no new attempt before quitAt', async () => {
  await openSettings({ records: buildTaperRecords() });

  expect(queryButton(/^Start again/)).not.toBeOnTheScreen();
});
