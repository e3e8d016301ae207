import { screen } from '@testing-library/react-native';

import { completeOnboarding } from '../../../test/flows/completeOnboarding';
import { getHomeTab, queryButton, queryHeading } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

async function submitPastQuitDate(pastQuitDate) {
  const app = await renderApp();
  await completeOnboarding({ pastQuitDate });
  return app;
}

test('saves a quit date 27 days ago without a confirmation', async () => {
  await submitPastQuitDate('2026-12-12');

  expect(getHomeTab()).toBeSelected();
});

test.each([
  ['2026-12-11', 'Did you quit 28 days ago?'],
  ['2026-12-08', 'Did you quit 1 month ago?'],
  ['2026-06-22', 'Did you quit 6 months ago?'],
  ['2026-01-07', 'Did you quit 1 year ago?'],
  ['2016-10-01', 'Did you quit 10 years and 3 months ago?'],
])('confirms the quit date %s with "%s"', async (pastQuitDate, expectedTitle) => {
  await submitPastQuitDate(pastQuitDate);

  expect(queryHeading(expectedTitle)).toBeOnTheScreen();
});

test('rounds savings of 152.85 down, as the home page does', async () => {
  await renderApp();

  await completeOnboarding({ pastQuitDate: '2026-12-09', price: '10.19' });

  expect(screen.getByLabelText('$152 saved')).toBeOnTheScreen();
});

describe('the confirmation of a quit date 366 days ago', () => {
  let app;

  beforeEach(async () => {
    app = await submitPastQuitDate('2026-01-07');
  });

  test('previews the savings', () => {
    expect(screen.getByLabelText('$1,830 saved')).toBeOnTheScreen();
  });

  test('previews the number of badges', () => {
    expect(screen.getByText('This date unlocks 25 badges')).toBeOnTheScreen();
  });

  test('stores nothing when declined', async () => {
    await pressButton('Change the date');

    expect(app.services.storage.getValues()).toEqual({});
  });

  test('keeps the input when declined', async () => {
    await pressButton('Change the date');

    expect(queryButton('Quit date, January 7, 2026')).toBeOnTheScreen();
  });

  test('stores quitAt when accepted', async () => {
    await pressButton('Yes, finish setup');

    expect((await app.readRecords()).profile.quitAt).toBe(Date.parse('2026-01-07T15:00-05:00'));
  });

  test('stays open when the write fails', async () => {
    app.services.storage.failCalls(['setMany']);

    await pressButton('Yes, finish setup');

    expect(queryHeading('Did you quit 1 year ago?')).toBeOnTheScreen();
  });
});
