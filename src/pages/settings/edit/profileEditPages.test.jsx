import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories/profiles';
import { buildQuitAttempt } from '../../../../test/factories/quitAttempts';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { openSettingsRow } from '../../../../test/flows/openSettings';
import {
  enterText,
  pickDate,
  pickOption,
  pressButton,
  pressRadio,
} from '../../../../test/support/userActions';

function openEditPage(
  rowTitle,
  records = { profile: buildProfile({ quitAt: getTimestampDaysAgo(10) }) },
) {
  return openSettingsRow(rowTitle, { records });
}

async function reviewPriceCorrection() {
  await enterText('Price per pack', '12,00');
  await pressRadio(/^Correct a mistake/);
  await pressButton('Continue');
}

describe('price', () => {
  test('lists the earlier prices that a correction from the start replaces', async () => {
    const prices = [
      { effectiveAt: 0, packagePrice: 12, packageSize: 20 },
      { effectiveAt: getTimestampDaysAgo(5), packagePrice: 15, packageSize: 20 },
    ];
    await openEditPage('Price', { profile: buildProfile({ prices }) });

    await pressRadio('Correct a mistake');

    expect(
      screen.getByRole('radio', { name: /^From the start.*replaces.*\$12.00 per pack$/ }),
    ).not.toBeChecked();
  });

  test('lists the package size of each stored price', async () => {
    const prices = [
      { effectiveAt: 0, packagePrice: 12, packageSize: 20 },
      { effectiveAt: getTimestampDaysAgo(5), packagePrice: 12, packageSize: 18 },
    ];

    await openEditPage('Price', { profile: buildProfile({ prices }) });

    expect(screen.getByText('$12.00 for 18 cigarettes')).toBeOnTheScreen();
  });

  test.each([
    ['New price', 'The new price applies from today.'],
    ['Correct a mistake', 'Past savings are counted again at this price.'],
  ])('states the scope of "%s" in the confirmation', async (reason, expectedMessage) => {
    await openEditPage('Price');
    await enterText('Price per pack', '12');
    await pressRadio(reason);

    await pressButton('Continue');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('explains why an unchanged form is not saved', async () => {
    await openEditPage('Price');

    await pressButton('Continue');

    expect(screen.getByText('You haven’t changed anything yet.')).toBeOnTheScreen();
  });

  test('previews the effect of a correction on savings', async () => {
    await openEditPage('Price');

    await reviewPriceCorrection();

    expect(screen.getByLabelText('Saved since Day 0: from $50.00 to $60.00')).toBeOnTheScreen();
  });

  test('shows the new value in Settings after confirmation', async () => {
    await openEditPage('Price');
    await reviewPriceCorrection();

    await pressButton('Save changes');

    expect(screen.getByRole('button', { name: 'Price $12.00 per pack' })).toBeOnTheScreen();
  });

  test('stores nothing when the confirmation is cancelled', async () => {
    const app = await openEditPage('Price');
    await reviewPriceCorrection();

    await pressButton('Cancel');

    expect((await app.readRecords()).profile.prices).toMatchObject([{ packagePrice: 10 }]);
  });

  test('keeps the input when the write fails', async () => {
    const app = await openEditPage('Price');
    await reviewPriceCorrection();
    app.services.storage.failCalls(['setMany']);

    await pressButton('Save changes');

    expect(screen.getByLabelText('Price per pack')).toHaveDisplayValue('12,00');
  });

  test('asks before discarding the input', async () => {
    await openEditPage('Price');
    await enterText('Price per pack', '12');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });

  test('requires the price again in another currency', async () => {
    await openEditPage('Price');

    await pickOption('Currency', /EUR/);

    expect(screen.getByText('Enter what you pay.')).toBeOnTheScreen();
  });
});

describe('usage', () => {
  test('previews the effect of a new amount on savings', async () => {
    await openEditPage('Product');

    await enterText('Cigarettes a day', '20');
    await pressButton('Continue');

    expect(screen.getByLabelText('Saved since Day 0: from $50.00 to $100.00')).toBeOnTheScreen();
  });

  test('requires the price again for another unit', async () => {
    await openEditPage('Product', { profile: buildProfile({ nicotineType: 'vape' }) });

    await pressRadio('Liquid');
    await enterText('Milliliters a week', '14');
    await pressButton('Continue');

    expect(screen.getByText('Enter what you pay.')).toBeOnTheScreen();
  });

  test('warns that another product ends the taper', async () => {
    await openEditPage('Product', buildTaperRecords());

    await pickOption('What you’re quitting', 'Snus');
    await enterText('Portions a day', '8');
    await enterText('Price per can', '6');
    await pressButton('Continue');

    expect(screen.getByText('This ends your taper')).toBeOnTheScreen();
  });
});

describe('quit date', () => {
  test('previews the number of badges that an earlier date awards', async () => {
    await openEditPage('Quit date');

    await pickDate('Quit date', '2026-12-25');
    await pressButton('Continue');

    expect(screen.getByText('This date unlocks 2 badges')).toBeOnTheScreen();
  });

  test('previews the day number of a corrected date', async () => {
    await openEditPage('Quit date');

    await pickDate('Quit date', '2027-01-05');
    await pressButton('Continue');

    expect(screen.getByLabelText('Today: from Day 10 to Day 3')).toBeOnTheScreen();
  });

  test('rejects a date within an earlier attempt', async () => {
    await openEditPage('Quit date', { quitAttempts: [buildQuitAttempt()] });

    await pickDate('Quit date', '2026-11-01');

    expect(screen.getByText(/when your last attempt ended/)).toBeOnTheScreen();
  });

  test('links to a new attempt after quitAt', async () => {
    await openEditPage('Quit date');

    await pressButton(/^Start again instead/);

    expect(screen.getByRole('heading', { name: 'Your base is still standing' })).toBeOnTheScreen();
  });

  test('starts a taper before quitAt', async () => {
    const profile = buildProfile({ nicotineType: 'pouch', quitAt: getTimestampDaysAgo(-5) });
    const app = await openEditPage('Quit date', { profile });

    await pressRadio(/^Taper/);
    await pressButton('Continue');
    await pressButton('Save changes');

    expect((await app.readRecords()).taperPlans).toMatchObject([
      { status: 'active', startDate: '2027-01-08', endDate: '2027-02-05' },
    ]);
  });
});
