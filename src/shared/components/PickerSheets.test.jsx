import { openNewEntry } from '../../../test/flows/openLog';
import { openSettingsRow } from '../../../test/flows/openSettings';
import { queryButton, queryHeading } from '../../../test/support/queries';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { pressButton, pressRadio } from '../../../test/support/userActions';

test.each([
  { buttonName: 'Set date', expected: 'Date, Yesterday' },
  { buttonName: 'Dismiss', expected: 'Date, Today' },
])('a date field reads "$expected" after "$buttonName"', async ({ buttonName, expected }) => {
  await openNewEntry('win');
  await pressRadio('Other');
  await pressButton('Date, Today');
  await pressRadio('January 7, 2027');

  await pressButton(buttonName);

  expect(queryButton(expected)).toBeOnTheScreen();
});

test.each([
  { buttonName: 'Done', expected: 'Country, Sweden' },
  { buttonName: 'Dismiss', expected: 'Country, United States' },
])('a select field reads "$expected" after "$buttonName"', async ({ buttonName, expected }) => {
  await renderAppOnDay(10);
  await pressButton('SOS');
  await pressButton('Talk to a person');
  await pressButton('Country, United States');
  await pressRadio('Sweden');

  await pressButton(buttonName);

  expect(queryButton(expected)).toBeOnTheScreen();
});

test('confirming the current option leaves a form without unsaved changes', async () => {
  await openSettingsRow('Product');
  await pressButton(/^What you’re quitting, /);

  await pressButton('Done');
  await pressButton('Back');

  expect(queryHeading('Settings')).toBeOnTheScreen();
});
