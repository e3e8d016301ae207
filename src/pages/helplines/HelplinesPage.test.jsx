import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { queryButton } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { pickOption, pressButton, pressLink } from '../../../test/support/userActions';

function buildLocale(countryCode) {
  return { languageTag: 'en', countryCode, currency: 'EUR', uses24HourClock: true };
}

async function navigateToHelplines() {
  await pressButton('SOS');
  await pressButton('Talk to a person');
}

async function openHelplines({ nicotineType, countryCode = 'US' } = {}) {
  const app = await renderApp({
    records: { profile: buildProfile({ nicotineType }) },
    locale: buildLocale(countryCode),
  });
  await navigateToHelplines();
  return app;
}

describe('country', () => {
  test('defaults to that of the device locale', async () => {
    await openHelplines({ countryCode: 'AU' });

    expect(screen.getByRole('button', { name: 'Call 13 7848' })).toBeOnTheScreen();
  });

  test('falls back to guidance', async () => {
    await openHelplines({ countryCode: 'BR' });

    expect(screen.getByRole('heading', { name: 'A doctor or pharmacist' })).toBeOnTheScreen();
  });

  test('falls back to the mobile emergency number as its only phone number', async () => {
    await openHelplines({ countryCode: 'BR' });

    expect(queryButton(/^Call /)).toHaveTextContent('Call 112 (emergency)');
  });

  test('persists across a restart', async () => {
    const app = await openHelplines();

    await pickOption('Country', 'New Zealand');
    await app.restartApp();
    await navigateToHelplines();

    expect(screen.getByRole('button', { name: 'Call 1737' })).toBeOnTheScreen();
  });

  test('changes even when the write fails', async () => {
    const app = await openHelplines();
    app.services.storage.failCalls(['setMany']);

    await pickOption('Country', 'New Zealand');

    expect(screen.getByRole('button', { name: 'Call 1737' })).toBeOnTheScreen();
  });
});

test('lists the quitline first by default', async () => {
  await openHelplines();

  expect(screen.getAllByRole('button', { name: /^Call / })[0]).toHaveTextContent(
    'Call 1-800-784-8669',
  );
});

describe('links', () => {
  test.each([
    ['DE', 'Call 0800/111 0 111', 'tel:08001110111'],
    ['DK', 'Call 112 (emergency)', 'tel:112'],
    ['SE', 'Call 90101', 'tel:90101'],
  ])('opens the dialer from the crisis card of %s', async (countryCode, label, expectedUrl) => {
    const app = await openHelplines({ countryCode });

    await pressButton(label);

    expect(app.services.linking.openedUrls).toEqual([expectedUrl]);
  });

  test('opens the dialer with only the digits of a phone number', async () => {
    const app = await openHelplines();

    await pressButton('Call 1-800-784-8669');

    expect(app.services.linking.openedUrls).toEqual(['tel:18007848669']);
  });

  test('repeats the phone number when the dialer cannot open', async () => {
    const app = await openHelplines();
    app.services.linking.failCalls();

    await pressButton('Call 988');

    expect(screen.getByRole('alert')).toHaveTextContent(/You can dial 988 from any phone/);
  });

  test('opens the website of a helpline without a phone number', async () => {
    const app = await openHelplines({ countryCode: 'NO' });

    await pressLink('Open slutta.no');

    expect(app.services.linking.openedUrls).toEqual(['https://slutta.no/']);
  });

  test('opens a source', async () => {
    const app = await openHelplines();

    await pressLink('Source: SAMHSA');

    expect(app.services.linking.openedUrls).toEqual(['https://www.samhsa.gov/suicide']);
  });

  test('reports a source that cannot open', async () => {
    const app = await openHelplines();
    app.services.linking.failCalls();

    await pressLink('Source: SAMHSA');

    expect(screen.getByRole('alert')).toHaveTextContent('This phone couldn’t open the link.');
  });
});

describe('safety notes', () => {
  test('are filtered by the nicotine type of the profile', async () => {
    await openHelplines({ nicotineType: 'vape' });

    expect(screen.getByText('Never trade vaping for cigarettes')).toBeOnTheScreen();
    expect(screen.queryByText('If you take other medicines')).not.toBeOnTheScreen();
  });

  test('include the poison control number in the United States', async () => {
    await openHelplines();

    expect(screen.getByRole('button', { name: 'Call 1-800-222-1222' })).toBeOnTheScreen();
  });
});

test.each([
  ['before onboarding', {}],
  ['after a failed load', { profile: '{' }],
])('opens without a profile %s', async (_, initialValues) => {
  await renderApp({ storage: createFakeStorage({ initialValues }) });

  await pressButton(/Open SOS$/);
  await pressButton('Talk to a person');

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});
