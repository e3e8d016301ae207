import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { buildTaperRecords } from '../../../test/factories/taper';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { createFakeWidget } from '../../../test/fakes/createFakeWidget';
import { openSettingsRow } from '../../../test/flows/openSettings';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_DAY } from '../../shared/utils/calendar';

const DAY_12_RECORDS = { profile: buildProfile({ quitAt: getTimestampDaysAgo(12) }) };

const queryPreview = name => screen.queryByRole('img', { name });

function openWidgets(records, platform = 'ios') {
  return openSettingsRow('Widgets', { records, widget: createFakeWidget({ platform }) });
}

test('previews the day count and the next milestone', async () => {
  await openWidgets(DAY_12_RECORDS);

  expect(
    queryPreview('Medium widget: Day 12 off nicotine. Next milestone: 2 weeks, in 2 days.'),
  ).toBeOnTheScreen();
});

test('previews the dose during a taper', async () => {
  await openWidgets(buildTaperRecords({ doses: [3] }));

  expect(queryPreview(/^Small widget/)).toHaveTextContent(/3 of 10 today/);
});

test('follows the clock', async () => {
  const app = await openWidgets(DAY_12_RECORDS);

  await app.suspendApp(MS_PER_DAY);

  expect(queryPreview(/^Small widget/)).toHaveTextContent(/2 weeks tomorrow/);
});

test('does not display the word "nicotine" on the Lock Screen', async () => {
  await openWidgets(DAY_12_RECORDS);

  expect(queryPreview(/^Lock Screen/)).not.toHaveTextContent(/nicotine/);
});

test('explains how to add a widget on iOS', async () => {
  await openWidgets(DAY_12_RECORDS);

  await pressButton('How to add a widget');

  expect(screen.getByText(/^Tap Edit, then Add Widget/)).toBeOnTheScreen();
});

describe('on Android', () => {
  beforeEach(() => openWidgets(DAY_12_RECORDS, 'android'));

  test('has no Lock Screen preview', () => {
    expect(queryPreview(/^Lock Screen/)).not.toBeOnTheScreen();
  });

  test('says that one widget has both sizes', () => {
    expect(screen.getByText(/^Resize the widget/)).toBeOnTheScreen();
  });

  test('explains how to add a widget', async () => {
    await pressButton('How to add a widget');

    expect(screen.getByText('Tap Widgets and find Landfall.')).toBeOnTheScreen();
  });
});
